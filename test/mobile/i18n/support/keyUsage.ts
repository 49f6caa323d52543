import ts from 'typescript';

/** Matches a template that can build a key, with `*` for each expression, as in `reasons.*`. */
const KEY_TEMPLATE = /^(?=.*[a-z])[\w.:*]+$/i;

function scanSourceFile(fileName: string, source: string) {
  const literals = new Set<string>();
  const patterns: RegExp[] = [];

  function visitNode(node: ts.Node) {
    if (ts.isStringLiteralLike(node)) {
      literals.add(node.text);
    } else if (ts.isTemplateExpression(node)) {
      const template = [
        node.head.text,
        ...node.templateSpans.map(span => span.literal.text),
      ].join('*');
      if (KEY_TEMPLATE.test(template)) {
        patterns.push(
          new RegExp(
            `^${template.replaceAll('.', '\\.').replaceAll('*', '[^:]+')}$`,
          ),
        );
      }
    }
    ts.forEachChild(node, visitNode);
  }
  visitNode(ts.createSourceFile(fileName, source, ts.ScriptTarget.Latest));

  return {
    hasKey: (key: string) =>
      literals.has(key) || patterns.some(pattern => pattern.test(key)),
    // A file that does not translate can hold a table of keys for any namespace.
    hasNamespace: (namespace: string) =>
      !source.includes('useTranslation(') ||
      literals.has(namespace) ||
      (namespace === 'common' && source.includes('useTranslation()')),
  };
}

/** Returns the `namespace:key` entries that no string or template in `sourceFiles` can produce. */
export function findUnusedKeys(
  qualifiedKeys: string[],
  sourceFiles: Record<string, string>,
): string[] {
  const files = Object.entries(sourceFiles).map(([fileName, source]) =>
    scanSourceFile(fileName, source),
  );
  return qualifiedKeys.filter(qualifiedKey => {
    const [namespace = '', key = ''] = qualifiedKey.split(':');
    return !files.some(
      file =>
        file.hasKey(qualifiedKey) ||
        (file.hasKey(key) && file.hasNamespace(namespace)),
    );
  });
}
