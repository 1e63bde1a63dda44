import path from 'node:path';

const FORBIDDEN_DIRECTORIES = ['dev', 'server'];

/** Returns the entries of a source map's `sources` that must not reach a phone, relative to `projectDirectory`. */
export function findForbiddenSources(
  sources: string[],
  projectDirectory: string,
): string[] {
  return sources
    .map(source =>
      path.relative(projectDirectory, path.resolve(projectDirectory, source)),
    )
    .filter(source =>
      FORBIDDEN_DIRECTORIES.some(directory =>
        source.startsWith(directory + path.sep),
      ),
    );
}
