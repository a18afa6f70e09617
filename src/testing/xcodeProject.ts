import path from 'node:path';
import {project} from 'xcode';

interface Link {
  value: string;
}

/** The fields that tests read, over every kind of object in a project file. */
interface Entry {
  isa: string;
  name?: string;
  path?: string;
  children?: Link[];
  files?: Link[];
  fileRef?: string;
  buildPhases?: Link[];
  dependencies?: Link[];
  target?: string;
  dstSubfolderSpec?: number;
  buildConfigurationList?: string;
  buildConfigurations?: Link[];
  buildSettings?: Record<string, unknown>;
}

interface Target {
  /** Paths are relative to `ios/`. */
  phases: {kind: string; destination?: number; files: string[]}[];
  dependsOn: (string | undefined)[];
  /** One for each configuration, with the project's settings beneath. */
  settings: Record<string, string>[];
}

const unquote = (value: unknown): string =>
  [value].flat().join(' ').replaceAll('"', '');

export function readXcodeTarget(file: string, name: string): Target {
  const {objects} = project(file).parseSync().hash.project;
  const entries: Record<string, Entry> = Object.assign(
    {},
    ...Object.values(objects),
  );

  function entry(id = ''): Entry {
    const found = entries[id];
    if (!found) {
      throw new Error(`The project refers to a missing object: ${id}`);
    }
    return found;
  }

  const idWhere = (test: (each: Entry) => unknown): string | undefined =>
    Object.keys(entries).find(id => test(entry(id)));
  const follow = (links: Link[] = []): Entry[] =>
    links.map(link => entry(link.value));

  function pathOf(id: string): string {
    const group = idWhere(each =>
      each.children?.some(child => child.value === id),
    );
    return path.posix.join(
      group ? pathOf(group) : '',
      unquote(entry(id).path ?? ''),
    );
  }

  // A localised file is a group with one child for each language.
  const filesOf = (id = ''): string[] =>
    (entry(id).children ?? [{value: id}]).map(child => pathOf(child.value));
  const configurations = (owner: Entry): Entry[] =>
    follow(entry(owner.buildConfigurationList).buildConfigurations);

  const shared = configurations(
    entry(idWhere(each => each.isa === 'PBXProject')),
  );
  const target = entry(
    idWhere(each => each.isa === 'PBXNativeTarget' && each.name === name),
  );
  return {
    phases: follow(target.buildPhases).map(phase => ({
      kind: phase.isa,
      destination: phase.dstSubfolderSpec,
      files: follow(phase.files).flatMap(built => filesOf(built.fileRef)),
    })),
    dependsOn: follow(target.dependencies).map(each => entry(each.target).name),
    settings: configurations(target).map(own =>
      Object.fromEntries(
        Object.entries({
          ...shared.find(each => each.name === own.name)?.buildSettings,
          ...own.buildSettings,
        }).map(([key, value]) => [key, unquote(value)]),
      ),
    ),
  };
}
