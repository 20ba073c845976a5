/** Vite's `import.meta.glob`, as the preview uses it. */
interface ImportMeta {
  glob(
    pattern: string,
    options: { eager: true; query: '?url'; import: 'default' },
  ): Record<string, string>;
}
