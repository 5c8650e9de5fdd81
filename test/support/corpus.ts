import fs from 'node:fs';
import path from 'node:path';

/** The folder of real documents that `npm run test:corpus -- DIR` names. */
export const corpusPath = (...parts) => path.resolve(process.env.CORPUS, ...parts);

export const corpusFiles = (folder, pattern = /./) =>
  fs
    .readdirSync(corpusPath(folder))
    .filter((name) => pattern.test(name))
    .map((name) => `${folder}/${name}`);

export const corpusText = (file) => fs.readFileSync(corpusPath(file), 'utf8');

export const corpusFacts = () => JSON.parse(corpusText('facts.json'));
