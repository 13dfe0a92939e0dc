import './Imports.css';
import { mdiClipboardSearchOutline, mdiUpload } from '@mdi/js';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { Notice } from '../../components/States.jsx';
import { Choices } from './Choices.jsx';
import { ColumnPickers, mapOf } from './ColumnPickers.jsx';
import { Counts, Listings } from './ReportParts.jsx';
import { choose, forgetUpload, startImport, useUpload } from './upload.js';

function NextStep() {
  const { preview, busyWith, error } = useUpload();
  const hasDoubts = preview.doubts.length > 0;
  if (busyWith) {
    return (
      <Button kind="primary" busy>
        {busyWith === 'importing' ? 'Importing…' : 'Reading again…'}
      </Button>
    );
  }
  if (error) {
    return (
      <Button kind="primary" onClick={() => choose({})}>
        Preview again
      </Button>
    );
  }
  return (
    preview.added + preview.updated + preview.unchanged > 0 && (
      <Button
        kind={hasDoubts ? 'danger' : 'primary'}
        icon={mdiUpload}
        onClick={startImport}
      >
        {hasDoubts ? 'Import as it was read' : 'Import'}
      </Button>
    )
  );
}

function Outcome() {
  const { file, preview, error } = useUpload();
  const { missing, doubts, added, updated, unchanged } = preview;
  return (
    <Card icon={mdiClipboardSearchOutline} title="What would happen">
      <p className="typed">Nothing has been changed yet by {file.name}.</p>
      <Counts report={preview} />
      {missing && added + updated + unchanged === 0 && (
        <Notice tone="negative">{missing.text} Choose it under Columns.</Notice>
      )}
      {doubts.map(({ text }) => (
        <Notice key={text} tone="negative">
          {text}
        </Notice>
      ))}
      {doubts.length > 0 && (
        <p>If that is wrong, change a column or a choice, or mend the file.</p>
      )}
      {error && <Notice tone="negative">{error.message}</Notice>}
      <div className="row end">
        <Button onClick={forgetUpload}>Discard</Button>
        <NextStep />
      </div>
    </Card>
  );
}

export function Preview() {
  const { preview, busyWith } = useUpload();
  return (
    <>
      <fieldset
        className="preview split"
        aria-label="Preview"
        disabled={busyWith === 'importing'}
      >
        <ColumnPickers
          columns={preview.columns}
          onPick={columns => {
            useUpload.setState({ preview: { ...preview, columns } });
            choose({ map: mapOf(columns) });
          }}
        />
        <div className="stack">
          <Outcome />
          <Choices />
        </div>
      </fieldset>
      <Listings report={preview} />
    </>
  );
}
