/** Kills the app, which releases its database, and returns the path and bytes of every file. */
export async function readStoredFiles(phone) {
  const files = await phone.page.evaluate(async id => {
    async function readDirectory(directory, directoryPath) {
      const entries = [];
      for await (const [name, handle] of directory) {
        const path = `${directoryPath}/${name}`;
        if (handle.kind === 'directory') {
          entries.push(...(await readDirectory(handle, path)));
        } else {
          const buffer = await (await handle.getFile()).arrayBuffer();
          const characters = Array.from(new Uint8Array(buffer), byte =>
            String.fromCharCode(byte),
          );
          entries.push({ path, base64: btoa(characters.join('')) });
        }
      }
      return entries;
    }

    window.workbench.setAppRunning(id, false);
    return navigator.locks.request(`phone-${id}-database`, async () =>
      readDirectory(await navigator.storage.getDirectory(), ''),
    );
  }, phone.id);
  return files.map(({ path, base64 }) => ({
    path,
    content: Buffer.from(base64, 'base64'),
  }));
}
