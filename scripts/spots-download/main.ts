import path from 'node:path';
import {parseArgs} from 'node:util';
import {getErrorMessage} from '../../models';
import {downloadSpots} from './download';

async function runCommand(): Promise<string[]> {
  const defaultFile = path.join(__dirname, '../../assets/spots.json');
  const {values} = parseArgs({
    options: {file: {type: 'string', default: defaultFile}},
  });
  return downloadSpots(values.file, process.env, console.log);
}

void runCommand()
  .catch(error => [getErrorMessage(error)])
  .then(failures => {
    failures.forEach(failure => console.error(failure));
    process.exitCode = failures.length > 0 ? 1 : 0;
  });
