let currentPath: string | null = null;
let returnPath: string | null = null;

export function recordCurrentPath(path: string): void {
  currentPath = path;
}

/** Opens `path` after the next sign-in, as for a link that was opened while signed out. */
export function setReturnPath(path: string): void {
  returnPath = path;
}

/** Makes the signed-in screen that is now open the return path. */
export function retainCurrentPath(): void {
  returnPath = currentPath;
}

export function clearReturnPath(): void {
  currentPath = null;
  returnPath = null;
}

export function takeReturnPath(): string | null {
  const path = returnPath;
  returnPath = null;
  return path;
}
