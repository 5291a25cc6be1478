import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';

const {MAIL_CORPUS} = process.env;

export const NEEDS_CORPUS = {skip: !MAIL_CORPUS && 'MAIL_CORPUS is not set'};

export const corpusPath = (...names) => resolve(MAIL_CORPUS, ...names);

export const readJsonLines = path =>
  readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
