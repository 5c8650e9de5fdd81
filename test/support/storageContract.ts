const bytes = (text) => Uint8Array.from(Buffer.from(text));

/** What every implementation of the storage interface must do. */
export function describeStorage(name, create) {
  describe(name, () => {
    let storage;
    const textAt = async (path, range) => Buffer.from(await storage.read(path, range)).toString();
    beforeEach(() => void (storage = create()));

    test('sets, replaces and removes a value', async () => {
      expect(await storage.get('settings')).toBeNull();
      await storage.set('settings', '{"a":1}');
      await storage.set('settings', '{"é":2}');
      expect(await storage.get('settings')).toBe('{"é":2}');
      await storage.remove('settings');
      expect(await storage.get('settings')).toBeNull();
    });

    test('writes a string as UTF-8, making its folders', async () => {
      const before = Date.now();
      await storage.writeFile('a/b/note', 'thé 🦊');
      expect([...(await storage.read('a/b/note'))]).toEqual([...bytes('thé 🦊')]);
      const { size, modifiedAt } = await storage.stat('a/b/note');
      expect(size).toBe(9);
      expect(modifiedAt).toBeGreaterThanOrEqual(before);
      expect(modifiedAt).toBeLessThanOrEqual(Date.now());
    });

    test.each([['ab'], [bytes('ab')]])('leaves nothing of longer content after %p', async (ab) => {
      await storage.writeFile('file', 'a longer text');
      await storage.writeFile('file', ab);
      expect(await textAt('file')).toBe('ab');
    });

    test('appends to a new file, then reads ranges up to and past its end', async () => {
      await storage.append('new/log', bytes('0123'));
      await storage.append('new/log', bytes('xx4567xx').subarray(2, 6));
      expect(await textAt('new/log', { start: 3, length: 2 })).toBe('34');
      expect(await textAt('new/log', { start: 6, length: 99 })).toBe('67');
      expect(await textAt('new/log', { start: 99, length: 1 })).toBe('');
    });

    test('copies and renames over a file, and into a new folder', async () => {
      await storage.writeFile('one', 'first');
      await storage.writeFile('two', 'second');
      await storage.writeFile('three', 'third');
      await storage.copy('one', 'two');
      await storage.rename('two', 'three');
      await storage.rename('three', 'x/four');
      await storage.copy('x/four', 'y/five');
      expect((await storage.list('')).sort()).toEqual(['one', 'x', 'y']);
      expect(await textAt('y/five')).toBe('first');
    });

    test('deletes a folder, and spares one whose name starts the same', async () => {
      await storage.writeFile('library/1/deep/a', '');
      await storage.writeFile('library/10/b', '');
      await storage.delete('library/1');
      expect(await storage.list('library')).toEqual(['10']);
      expect(await storage.stat('library/10')).toBeNull();
    });

    test('finds what is absent empty, and rejects using it', async () => {
      await storage.delete('absent');
      expect(await storage.list('absent')).toEqual([]);
      expect(await storage.stat('absent')).toBeNull();
      await expect(storage.read('absent')).rejects.toThrow();
      await expect(storage.read('absent', { start: 0, length: 1 })).rejects.toThrow();
      await expect(storage.copy('absent', 'to')).rejects.toThrow();
      await expect(storage.rename('absent', 'to')).rejects.toThrow();
    });

    test.each(['Report [final]^2.pdf', '100% #1 a%20b.md', "{it's} `x`.txt", '林 🦊.tex'])(
      'keeps the name %s',
      async (fileName) => {
        await storage.writeFile('source', 'text');
        await storage.copy('source', `out/${fileName}`);
        expect(await storage.list('out')).toEqual([fileName]);
        expect(await textAt(`out/${fileName}`)).toBe('text');
      },
    );

    test('has less free space after a write', async () => {
      const before = await storage.freeSpace();
      await storage.writeFile('file', new Uint8Array(1000));
      expect(await storage.freeSpace()).toBe(before - 1000);
    });
  });
}
