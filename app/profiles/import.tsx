import { useState, type ReactElement } from 'react';

import { ImportPreview } from '@/components/import/ImportPreview';
import { ImportSource } from '@/components/import/ImportSource';
import { INITIAL_IMPORT_DEFAULTS, type ImportDefaults } from '@/utils/transfer/importDefaults';
import type { ParsedImport } from '@/utils/transfer/parseTable';

// Both steps share one route, because a list can hold passwords and so cannot be a route parameter.
export default function ImportRoute(): ReactElement {
  const [text, setText] = useState('');
  const [defaults, setDefaults] = useState(INITIAL_IMPORT_DEFAULTS);
  const [parsedImport, setParsedImport] = useState<ParsedImport | null>(null);

  function closePreview(typedDefaults: ImportDefaults): void {
    setDefaults(typedDefaults);
    setParsedImport(null);
  }

  return parsedImport ? (
    <ImportPreview parsedImport={parsedImport} initialDefaults={defaults} onBack={closePreview} />
  ) : (
    <ImportSource text={text} onChangeText={setText} onParsed={setParsedImport} />
  );
}
