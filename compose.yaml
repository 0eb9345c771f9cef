# Rollbook on Postgres, behind Caddy for HTTPS. Settings are in .env: see docs/hosting.md.
name: rollbook

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

services:
  caddy:
    <<: *service
    image: caddy:2
    ports:
      - "80:80"
      - "443:443"
    environment:
      DOMAIN: ${DOMAIN:?Set DOMAIN in .env}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    networks: [web]

  rollbook:
    <<: *service
    build: .
    init: true
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env}
      ALLOWED_OWNERS: ${ALLOWED_OWNERS:?Set ALLOWED_OWNERS in .env}
      # The password stays out of the address, where some characters would need encoding.
      DATABASE_URL: postgres://rollbook@postgres/rollbook
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      # Safe only while this service publishes no port, so that every request has come through Caddy.
      TRUST_PROXY: "true"
    volumes:
      - data:/data
    networks: [web, database]
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    <<: *service
    image: postgres:17-bookworm
    environment:
      POSTGRES_USER: rollbook
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - postgres:/var/lib/postgresql/data
    networks: [database]
    healthcheck:
      # Over TCP, since the image's first start runs a temporary server on the socket alone.
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, rollbook]
      interval: 5s
      start_period: 60s

networks:
  web:
  database:
    internal: true

volumes:
  certificates:
  data:
  postgres:
