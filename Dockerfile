# The full image has the compiler that better-sqlite3 needs where it finds no prebuilt binary.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci --ignore-scripts --no-audit --no-fund && npm pack
WORKDIR /opt/rollbook
RUN npm init --yes \
  && npm pkg set --json allowScripts.better-sqlite3=true \
  && npm install --no-audit --no-fund /source/rollbook-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/rollbook /opt/rollbook
ENV PATH=/opt/rollbook/node_modules/.bin:$PATH NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
RUN install -d -o node -g node -m 700 /data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 3000
HEALTHCHECK --interval=10s --start-period=60s \
  CMD ["node", "-e", "fetch('http://127.0.0.1:' + process.env.PORT + '/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["rollbook", "serve"]
