import { mdiUpload } from '@mdi/js';
import { useState } from 'react';
import { api } from '../../api/client.js';
import { Card } from '../../components/Card.jsx';
import { Field, Form, Submit } from '../../components/Form.jsx';
import { Page } from '../../components/Page.jsx';
import { countFrom, fileUpTo, optional } from '../../utils/parsers.js';
import { ImportDetails, ImportSummary } from './ImportReport.jsx';

const PARSERS = { file: fileUpTo(50), stock: optional(countFrom(0)) };

export function Import() {
  const [report, setReport] = useState(null);

  function upload({ file, ...options }) {
    setReport(null);
    return api.upload('/catalogue/import', file, {
      ...options,
      name: file.name,
    });
  }

  return (
    <Page
      title="Import products"
      back={{ href: '/products', label: 'the catalogue' }}
    >
      <div className="split">
        <Card icon={mdiUpload} title="Upload">
          <Form
            parsers={PARSERS}
            send={upload}
            done="Import finished"
            onDone={setReport}
          >
            <p>
              A row with a known SKU updates that product, and any other adds
              one. A bad row is skipped and reported.
            </p>
            <Field
              name="file"
              label="CSV file"
              type="file"
              accept=".csv,text/csv"
              hint="Up to 50 MB, with column names on the first line. An export shows the columns."
            />
            <Field
              name="map"
              label="Column names (optional)"
              hint="For columns that Potli does not recognise, such as title=Name,price=Offer,mrp=Price. Reports call this --map."
            />
            <Field
              name="stock"
              label="Stock for new products (optional)"
              inputMode="numeric"
              hint="Used where a row gives none. Reports call this --stock."
            />
            <Field
              name="grocery"
              type="checkbox"
              label="These are all groceries"
            />
            <Field
              name="paise"
              type="checkbox"
              label="Prices are in paise, not rupees"
              hint="Reports call this --paise."
            />
            <div className="row end">
              <Submit icon={mdiUpload}>Import</Submit>
            </div>
          </Form>
        </Card>
        {report && <ImportSummary report={report} />}
      </div>
      {report && <ImportDetails report={report} />}
    </Page>
  );
}
