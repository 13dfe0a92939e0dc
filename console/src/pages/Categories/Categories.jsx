import { mdiShapeOutline } from '@mdi/js';
import { Link } from 'wouter';
import { withQuery } from '../../api/client.js';
import { useList } from '../../api/queries.js';
import { useFilters } from '../../components/Filters.jsx';
import { Page } from '../../components/Page.jsx';
import { Pictured } from '../../components/Picture.jsx';
import { PagedTable } from '../../components/Table.jsx';
import { formatCount } from '../../utils/words.js';
import { CategoryActions } from './CategoryActions.jsx';

const columnsFor = rows => [
  {
    title: 'Name',
    cell: ({ category, subcategory, hindiName, picture }) => (
      <Pictured
        image={picture}
        below={hindiName && <span lang="hi">{hindiName}</span>}
      >
        {subcategory || (
          <Link href={withQuery('/categories', { parent: category })}>
            {category}
          </Link>
        )}
      </Pictured>
    ),
  },
  {
    title: 'Products',
    end: true,
    cell: ({ category, subcategory, products }) => (
      <Link href={withQuery('/products', { category, subcategory })}>
        {formatCount(products)}
      </Link>
    ),
  },
  {
    title: 'Change',
    end: true,
    cell: row => <CategoryActions row={row} position={rows.indexOf(row) + 1} />,
  },
];

export function Categories() {
  const { parent } = useFilters();
  const list = useList('/categories', { parent });
  const empty = {
    icon: mdiShapeOutline,
    title: parent ? 'No subcategories' : 'No categories yet',
    text: 'One appears here as soon as a product is given it, by an import or in the catalogue.',
  };
  return (
    <Page title={parent ?? 'Categories'}>
      <p>
        Shoppers see them in this order. What you change here lasts through
        later imports.{' '}
        {parent ? (
          <Link href="/categories">Back to all categories</Link>
        ) : (
          'Open one for its subcategories.'
        )}
      </p>
      <PagedTable
        label="Categories"
        list={list}
        columns={columnsFor(list.data)}
        empty={empty}
      />
    </Page>
  );
}
