import type { PoolClient } from 'pg';

/**
 * Runs a bulk insert of ratings and list items without their counting triggers, then recounts.
 * The triggers update a total once per row, which takes quadratic time within one transaction.
 */
export async function runWithDeferredTotals(
  transaction: PoolClient,
  insertRows: () => Promise<unknown>,
): Promise<void> {
  await transaction.query('ALTER TABLE ratings DISABLE TRIGGER update_rating_totals');
  await transaction.query('ALTER TABLE list_items DISABLE TRIGGER update_item_count');
  await insertRows();
  await transaction.query('ALTER TABLE ratings ENABLE TRIGGER update_rating_totals');
  await transaction.query('ALTER TABLE list_items ENABLE TRIGGER update_item_count');

  await transaction.query(
    `UPDATE lists SET item_count = totals.item_count
       FROM (SELECT list_id, count(*) AS item_count FROM list_items WHERE is_present GROUP BY list_id) AS totals
      WHERE id = list_id`,
  );
  await transaction.query(
    `UPDATE titles
        SET rating_count = cardinality(scores),
            half_star_sum = totals.half_star_sum,
            rating_distribution = ARRAY(SELECT cardinality(array_positions(scores, generate_series(1, 10))))
       FROM (SELECT title_id, array_agg(half_stars::int) AS scores, sum(half_stars) AS half_star_sum
               FROM ratings WHERE half_stars IS NOT NULL GROUP BY title_id) AS totals
      WHERE id = title_id`,
  );
}
