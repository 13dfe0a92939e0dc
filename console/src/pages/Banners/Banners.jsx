import { mdiBullhornOutline, mdiPlus } from '@mdi/js';
import { BANNER_LIMITS } from '@potli/rules/banners.js';
import { api } from '../../api/client.js';
import { useRecord } from '../../api/queries.js';
import { Action } from '../../components/Action.jsx';
import { Page } from '../../components/Page.jsx';
import { Pictured } from '../../components/Picture.jsx';
import { PagedTable, TwoLines } from '../../components/Table.jsx';
import { fileUpTo } from '../../utils/parsers.js';
import { formatTime } from '../../utils/time.js';
import { PictureField } from '../Catalogue/Gallery.jsx';
import { BannerForm, FRONTS } from './BannerForm.jsx';

function standingOf({ startsAt, endsAt }, now) {
  if (endsAt && endsAt <= now) {
    return { children: 'Ended', below: formatTime(endsAt) };
  }
  return startsAt > now
    ? { children: 'Waiting', below: `From ${formatTime(startsAt)}` }
    : { children: 'Running', below: endsAt && `Until ${formatTime(endsAt)}` };
}

function BannerActions({ banner }) {
  const path = `/banners/${banner.id}`;
  const named = label => ({ label, name: `${label}: ${banner.title}` });
  return (
    <div className="row end">
      <BannerForm {...named('Edit')} kind="quiet" banner={banner} />
      <Action
        {...named('Picture')}
        kind="quiet"
        title="The banner’s picture"
        confirm="Save picture"
        parsers={{ file: fileUpTo(10) }}
        send={({ file }) => api.upload(`${path}/picture`, file)}
        done="Picture saved"
      >
        <PictureField />
      </Action>
      <Action
        {...named('Remove')}
        kind="danger"
        title="Remove this banner?"
        confirm="Remove banner"
        send={() => api.post(`${path}/remove`)}
        done="Banner removed"
      >
        <p>Shoppers will stop seeing “{banner.title}”.</p>
      </Action>
    </div>
  );
}

const columnsAt = now => [
  {
    title: 'Banner',
    cell: ({ picture, title, subtitle }) => (
      <Pictured image={picture} below={subtitle}>
        {title}
      </Pictured>
    ),
  },
  { title: 'Shown on', cell: ({ front }) => FRONTS[front] },
  {
    title: 'Opens',
    cell: ({ q, brand, category, subcategory }) =>
      [q && `“${q}”`, brand, category, subcategory]
        .filter(Boolean)
        .join(' · ') || 'Search',
  },
  {
    title: 'Status',
    cell: banner => <TwoLines {...standingOf(banner, now)} />,
  },
  {
    title: 'Change',
    end: true,
    cell: banner => <BannerActions banner={banner} />,
  },
];

export function Banners() {
  const query = useRecord('/banners');
  return (
    <Page
      title="Banners"
      actions={
        <BannerForm label="Add a banner" icon={mdiPlus} kind="primary" />
      }
    >
      <p>
        Home and Grocery each show up to {BANNER_LIMITS.shown} running banners,
        the latest to start first.
      </p>
      <PagedTable
        label="Banners"
        list={{ ...query, data: query.data?.items }}
        columns={columnsAt(query.data?.now)}
        empty={{
          icon: mdiBullhornOutline,
          title: 'No banners',
          text: 'Add one to lead shoppers to a festival’s goods, a brand or a category.',
        }}
      />
    </Page>
  );
}
