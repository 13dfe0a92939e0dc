import { mdiHistory, mdiUpload } from '@mdi/js';
import { useEffect } from 'react';
import { useLocation } from 'wouter';
import { useList } from '../../api/queries.js';
import { Card } from '../../components/Card.jsx';
import { Field, Form, Submit } from '../../components/Form.jsx';
import { Page } from '../../components/Page.jsx';
import { Notice } from '../../components/States.jsx';
import { PagedTable, RowLink, timeColumn } from '../../components/Table.jsx';
import { fileUpTo } from '../../utils/parsers.js';
import { formatCount } from '../../utils/words.js';
import { Preview } from './Preview.jsx';
import { forgetUpload, openFile, useUpload } from './upload.js';

const countColumn = (title, field) => ({
  title,
  end: true,
  cell: row => formatCount(row[field]),
});

const COLUMNS = [
  {
    title: 'File',
    cell: ({ id, name }) => (
      <RowLink href={`/products/imports/${id}`}>{name}</RowLink>
    ),
  },
  countColumn('Added', 'added'),
  countColumn('Changed', 'updated'),
  countColumn('Skipped', 'skippedCount'),
  timeColumn('When', 'at'),
];

const NONE_YET = {
  icon: mdiHistory,
  title: 'No imports yet',
  text: 'The report of each import is kept here.',
};

function Upload() {
  const { busyWith, error } = useUpload();
  const imports = useList('/imports');
  return (
    <>
      <Card icon={mdiUpload} title="Upload">
        <Form
          parsers={{ file: fileUpTo(50) }}
          send={({ file }) => openFile(file)}
        >
          <p>
            Upload the file as your billing software, marketplace or old shop
            exports it. You will see what it would change before anything does.
          </p>
          {error && <Notice tone="negative">{error.message}</Notice>}
          <Field
            name="file"
            label="CSV file or Excel workbook"
            type="file"
            hint="Up to 50 MB. To update products, two columns are enough, such as SKU and Stock."
          />
          <div className="row end">
            <Submit busy={Boolean(busyWith)}>Preview</Submit>
          </div>
        </Form>
      </Card>
      <Card icon={mdiHistory} title="Earlier imports">
        <PagedTable
          label="Earlier imports"
          list={imports}
          columns={COLUMNS}
          empty={NONE_YET}
        />
      </Card>
    </>
  );
}

export function Import() {
  const { preview, reportId } = useUpload();
  const [, navigate] = useLocation();
  useEffect(() => {
    if (reportId) {
      forgetUpload();
      navigate(`/products/imports/${reportId}`);
    }
  }, [reportId, navigate]);
  return (
    <Page
      title="Import products"
      back={{ href: '/products', label: 'the catalogue' }}
    >
      {preview ? <Preview /> : <Upload />}
    </Page>
  );
}
