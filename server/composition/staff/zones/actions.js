import { parseName } from '../../../../rules/index.js';
import {
  changeZones,
  DEFAULT_ZONE_ID,
  deleteZone,
  saveZone,
} from '../../../domains/commerce/index.js';
import {
  badField,
  conflict,
  found,
  parseField,
} from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { recordAction } from '../log/actions.js';

const MAX_ZONES = 100;

const zoneWithId = (zones, id) =>
  found(
    zones.find(zone => zone.id === id),
    'zone',
  );

function checkPincodes({ id, pincodes }, zones) {
  const refuse = message => {
    throw badField('pincodes', 'badPincodes', message);
  };
  if (id === DEFAULT_ZONE_ID && pincodes.length > 0) {
    refuse('This zone is for the pincodes that no other zone names.');
  }
  if (id !== DEFAULT_ZONE_ID && pincodes.length === 0) {
    refuse('Enter a pincode, or its first digits.');
  }
  for (const other of zones.filter(zone => zone.id !== id)) {
    const taken = pincodes.find(start => other.pincodes.includes(start));
    if (taken) {
      refuse(`${taken} is already in “${other.name}”.`);
    }
  }
}

async function save(ctx, staff, zones, typed) {
  const { id, ...fields } = {
    ...typed,
    name: parseField(typed, 'name', parseName),
  };
  checkPincodes(typed, zones);
  if (fields.groceryDays > fields.standardDays) {
    throw badField(
      'groceryDays',
      'groceriesTooSlow',
      'Groceries cannot take longer than standard delivery.',
    );
  }
  await saveZone(ctx, { id, ...fields });
  await recordAction(ctx, staff, {
    action: 'zone.saved',
    subjectId: id,
    subject: fields.name,
    details: fields,
  });
}

export const addZone = (ctx, { staff, body }) =>
  changeZones(ctx, zones => {
    if (zones.length >= MAX_ZONES) {
      throw conflict(
        'tooManyZones',
        `There can be ${MAX_ZONES} zones. Remove one first.`,
      );
    }
    return save(ctx, staff, zones, { ...body, id: newId() });
  });

export const editZone = (ctx, { staff, params, body }) =>
  changeZones(ctx, zones =>
    save(ctx, staff, zones, { ...zoneWithId(zones, params.id), ...body }),
  );

export const removeZone = (ctx, { staff, params: { id } }) =>
  changeZones(ctx, async zones => {
    if (id === DEFAULT_ZONE_ID) {
      throw conflict(
        'defaultZone',
        'The zone for everywhere else can be changed, but not removed.',
      );
    }
    const { name } = zoneWithId(zones, id);
    await deleteZone(ctx, id);
    await recordAction(ctx, staff, {
      action: 'zone.removed',
      subjectId: id,
      subject: name,
    });
  });
