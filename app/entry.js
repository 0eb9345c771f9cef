// package.json names one file. By this import Metro takes src/entry.web.ts in a browser, and src/entry.ts on a phone.
import './src/entry';
