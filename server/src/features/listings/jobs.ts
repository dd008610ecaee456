import type { Job } from '../../jobs/job.ts';
import { linkListedTitles } from './listedTitles.ts';
import { deleteExpiredListings, runListingsTransaction } from './writeQueries.ts';

/** Follows the catalog as titles are added, approved and merged. */
export const linkListedTitlesJob: Job = {
  name: 'linkListedTitles',
  schedule: '*/10 * * * *',
  runJob: ({ db }) =>
    runListingsTransaction(db, (transaction) => linkListedTitles(transaction, null)),
};

export const deleteExpiredListingsJob: Job = {
  name: 'deleteExpiredListings',
  schedule: '40 6 * * *',
  runJob: ({ db }) => runListingsTransaction(db, deleteExpiredListings),
};
