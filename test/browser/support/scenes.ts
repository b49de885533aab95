import fs from 'node:fs';
import path from 'node:path';

const SCENE_DIRECTORY = path.join(__dirname, '../scenes');

/**
 * Every screen and state. Each file in `scenes/` exports `scenes`, which maps a name to a function
 * that takes the preview from first launch to that state.
 */
export const SCENES = fs.readdirSync(SCENE_DIRECTORY).flatMap((fileName) => {
  const { scenes } = require(path.join(SCENE_DIRECTORY, fileName));
  const area = path.parse(fileName).name;
  return Object.entries(scenes).map(([name, prepare]) => ({ name: `${area}-${name}`, prepare }));
});
