let currentPath: string | null = null;
let returnPath: string | null = null;

export function recordCurrentPath(path: string): void {
  currentPath = path;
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
