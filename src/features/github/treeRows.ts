import type { Schemas } from '../../api/types';

export interface TreeRow {
  path: string;
  name: string;
  depth: number;
  /** A `workDirectory` belongs to a deliverable or a phase, and holds only its README. */
  kind: 'directory' | 'workDirectory' | 'file';
  taskCount: number;
}

/** Flattens the previewed paths into rows, with directories before files at each depth. */
export function buildTreeRows(preview: Schemas['RepositoryPreview']): TreeRow[] {
  function listRows(prefix: string, depth: number): TreeRow[] {
    const relativePaths = preview.filePaths
      .filter((path) => path.startsWith(prefix))
      .map((path) => path.slice(prefix.length));
    const directoryNames = new Set(
      relativePaths.flatMap((path) => (path.includes('/') ? path.split('/', 1) : [])),
    );
    const directoryRows = [...directoryNames].flatMap((name): TreeRow[] => {
      const path = prefix + name;
      const taskCount = preview.taskCountsByDirectory[path];
      if (taskCount !== undefined) return [{ path, name, depth, kind: 'workDirectory', taskCount }];
      const row: TreeRow = { path, name, depth, kind: 'directory', taskCount: 0 };
      return [row, ...listRows(`${path}/`, depth + 1)];
    });
    const fileRows = relativePaths
      .filter((path) => !path.includes('/'))
      .map((name): TreeRow => ({ path: prefix + name, name, depth, kind: 'file', taskCount: 0 }));
    return [...directoryRows, ...fileRows];
  }
  return listRows('', 1);
}
