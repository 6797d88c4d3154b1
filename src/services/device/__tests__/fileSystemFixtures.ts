import { File, Paths } from 'expo-file-system';

// jest-expo backs these classes with the in-memory file system that expo-file-system ships.
export function resetFileSystem() {
    [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
}

export function createCacheFile(relativePath: string, text: string) {
    const file = new File(Paths.cache, relativePath);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    return file;
}

/** Makes the next `File.write` store part of its content and then throw. */
export function interruptNextWrite() {
    const writeSpy = jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File) {
        writeSpy.mockRestore();
        this.write('partial');
        throw new Error('ENOSPC');
    });
}
