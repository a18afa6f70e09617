import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {devDependencies} from '../package.json';

const PHONES = ['android', 'ios'];

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Babel's helpers are the one development dependency that ships. */
const TOOLS = Object.keys(devDependencies).filter(
  name => name !== '@babel/runtime',
);

const OWN_NON_PHONE_CODE = /^(web|scripts|e2e|src\/testing)\/|^src\/.*\.web\./;

function packageFile(name: string, file: string): string {
  return path.join(path.dirname(require.resolve(`${name}/package.json`)), file);
}

function runMetro(phone: string, script: string): void {
  const options = {
    '--platform': phone,
    '--dev': 'false',
    // As in the phone builds: Hermes does its own optimising.
    '--minify': 'false',
    '--entry-file': 'index.js',
    '--bundle-output': script,
    '--sourcemap-output': `${script}.map`,
    '--assets-dest': path.dirname(script),
  };
  execFileSync(
    process.execPath,
    [
      packageFile('react-native', 'cli.js'),
      'bundle',
      ...Object.entries(options).flat(),
    ],
    {stdio: 'inherit'},
  );
}

/** Metro bundles browser and Node code without complaint, and the phone then crashes. */
function refuseNonPhoneCode(script: string): void {
  const map: {sources: string[]} = JSON.parse(
    readFileSync(`${script}.map`, 'utf8'),
  );
  const strays = map.sources
    .map(source => path.relative('.', source).split(path.sep).join('/'))
    .filter(
      source =>
        OWN_NON_PHONE_CODE.test(source) ||
        TOOLS.some(tool => source.startsWith(`node_modules/${tool}/`)),
    );
  if (strays.length > 0) {
    throw new Error(
      `${script} holds code that is not for phones:\n${strays.join('\n')}`,
    );
  }
}

function runHermes(script: string, bytecode: string): void {
  const compiler = HERMESC[process.platform];
  if (!compiler) {
    throw new Error(`Hermes has no compiler for ${process.platform}.`);
  }
  execFileSync(
    packageFile('hermes-compiler', `hermesc/${compiler}`),
    ['-w', '-O', '-emit-binary', '-out', bytecode, script],
    {stdio: 'inherit'},
  );
}

for (const phone of PHONES) {
  const folder = path.join('dist', phone);
  const script = path.join(folder, 'index.js');
  const bytecode = path.join(folder, 'index.hbc');

  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder, {recursive: true});
  runMetro(phone, script);
  refuseNonPhoneCode(script);
  runHermes(script, bytecode);
  console.log(`${bytecode}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB`);
}
