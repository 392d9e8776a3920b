import {
  decodeCloudRecord,
  encodeCloudRecord,
} from '../../../src/engine/sync/payloadCodec';
import cloudFixture from '../../fixtures/formats/cloud-v1.json';

const LOG_ENVELOPE = cloudFixture.find(({ key }) => key === 'log_log-1')!;

it.each(cloudFixture)('encodes $key to the text of format 1', envelope => {
  expect(encodeCloudRecord(decodeCloudRecord(envelope)!)).toEqual(envelope);
});

it('encodes the same text whatever the key order and dirty flag', () => {
  const record = decodeCloudRecord(LOG_ENVELOPE)!;
  const reversed = Object.fromEntries(
    Object.entries(record).reverse(),
  ) as typeof record;
  expect(encodeCloudRecord({ ...reversed, dirty: true })).toEqual(LOG_ENVELOPE);
});

it.each([
  ['another id', { key: 'log_other' }],
  ['another record type', { key: 'item_log-1' }],
  ['another version', { updatedAt: 1 }],
  ['another deleted flag', { deleted: true }],
  [
    'a negative cost',
    {
      payload: LOG_ENVELOPE.payload.replace('"actualCost":', '"actualCost":-'),
    },
  ],
  ['a payload of null', { payload: 'null' }],
])('rejects an envelope with %s', (_case, changes) => {
  expect(decodeCloudRecord({ ...LOG_ENVELOPE, ...changes })).toBeNull();
});
