async function readDirectory(directory: FileSystemDirectoryEntry): Promise<FileSystemEntry[]> {
  const reader = directory.createReader();
  const entries: FileSystemEntry[] = [];
  let batch: FileSystemEntry[];
  do {
    batch = await new Promise((resolve, reject) => reader.readEntries(resolve, reject));
    entries.push(...batch);
  } while (batch.length > 0);

  return entries
    .filter(entry => !entry.name.startsWith('.'))
    .sort((first, second) => first.name.localeCompare(second.name, undefined, { numeric: true }));
}

async function listEntryFiles(entry: FileSystemEntry): Promise<File[]> {
  if (entry.isFile) {
    const fileEntry = entry as FileSystemFileEntry;
    return [await new Promise<File>((resolve, reject) => fileEntry.file(resolve, reject))];
  }
  const children = await readDirectory(entry as FileSystemDirectoryEntry);
  return (await Promise.all(children.map(listEntryFiles))).flat();
}

async function listItemFiles(item: DataTransferItem): Promise<File[]> {
  const file = item.getAsFile();
  const entry = item.webkitGetAsEntry();
  if (file === null) {
    return [];
  }
  // An unreadable directory stays in the list, so that its row reports a failure.
  return entry?.isDirectory ? listEntryFiles(entry).catch(() => [file]) : [file];
}

/** Replaces each directory with its files, sorted by name and without hidden ones. */
export async function listDroppedFiles(dataTransfer: DataTransfer): Promise<File[]> {
  return (await Promise.all(Array.from(dataTransfer.items, listItemFiles))).flat();
}
