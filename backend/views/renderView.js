import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Eta } from 'eta';

const readAsset = name =>
  readFileSync(path.join(import.meta.dirname, name), 'utf8');

// They are inline, so a page is one request and the server has no route without a token.
const ASSETS = {
  style: readAsset('page.css'),
  script: readAsset('photoField.js'),
};

const toHashSource = text => `'sha256-${hash('sha256', text, 'base64')}'`;

export const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: [toHashSource(ASSETS.style)],
    scriptSrc: [toHashSource(ASSETS.script)],
    imgSrc: ["'self'", 'blob:', 'data:'],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

// `<%= %>` escapes its value. Only the assets and nested templates use the raw `<%~ %>`.
const eta = new Eta({ views: import.meta.dirname, cache: true });

export const renderView = (name, data) =>
  eta.render(name, { ...data, assets: ASSETS });
