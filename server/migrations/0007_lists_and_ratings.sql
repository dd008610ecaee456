-- A column named <field>_edited_at holds the time of the edit that last wrote <field>.
-- An edit writes a field only if it is not older than that time.

CREATE TABLE lists (
  id uuid PRIMARY KEY REFERENCES contents ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
  name_prefixes tsvector NOT NULL GENERATED ALWAYS AS (get_name_prefixes(name)) STORED,
  template text NOT NULL
    CHECK (template IN ('ranked', 'themed', 'year', 'blank', 'watched', 'want')),
  is_system boolean GENERATED ALWAYS AS (template IN ('watched', 'want')) STORED,
  description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 1000),
  -- The options of the ranked, themed and year templates. A change of template keeps them.
  target_count integer CHECK (target_count BETWEEN 1 AND 500),
  genre text,
  year integer,
  -- Maintained by the trigger on list_items.
  item_count integer NOT NULL DEFAULT 0 CHECK (item_count >= 0),
  -- When a request last wrote to a custom list or its items.
  updated_at timestamptz NOT NULL DEFAULT now(),
  name_edited_at timestamptz NOT NULL DEFAULT '-infinity',
  template_edited_at timestamptz NOT NULL DEFAULT '-infinity',
  description_edited_at timestamptz NOT NULL DEFAULT '-infinity',
  target_count_edited_at timestamptz NOT NULL DEFAULT '-infinity',
  genre_edited_at timestamptz NOT NULL DEFAULT '-infinity',
  year_edited_at timestamptz NOT NULL DEFAULT '-infinity',
  -- The field itself is list_items.sort_key.
  order_edited_at timestamptz NOT NULL DEFAULT '-infinity',
  -- The field itself is contents.is_public.
  is_public_edited_at timestamptz NOT NULL DEFAULT '-infinity',
  CONSTRAINT custom_list_item_limit CHECK (is_system OR item_count <= 500)
);
CREATE INDEX ON lists (user_id);
CREATE UNIQUE INDEX ON lists (user_id, template) WHERE template IN ('watched', 'want');
CREATE INDEX ON lists USING gin (name_prefixes) WHERE NOT is_system;

CREATE TABLE list_items (
  list_id uuid NOT NULL REFERENCES lists ON DELETE CASCADE,
  title_id uuid NOT NULL REFERENCES titles,
  -- False on the tombstone of a removed item.
  is_present boolean NOT NULL,
  is_present_edited_at timestamptz NOT NULL,
  note text NOT NULL DEFAULT '' CHECK (char_length(note) <= 280),
  note_edited_at timestamptz NOT NULL DEFAULT '-infinity',
  watched_on date,
  watched_on_edited_at timestamptz NOT NULL DEFAULT '-infinity',
  added_at timestamptz NOT NULL,
  -- Items are read in ascending order of this key and numbered from 1, so it may have gaps.
  sort_key bigint NOT NULL,
  -- Imported items and ratings feed no trends.
  is_imported boolean NOT NULL DEFAULT false,
  -- Without is_present here, the planner may look for one item by reading a whole list's index.
  PRIMARY KEY (list_id, title_id) INCLUDE (is_present)
);
CREATE INDEX ON list_items (list_id, sort_key, title_id) WHERE is_present;
CREATE INDEX ON list_items (title_id);

-- A new item goes to the top of a system list and to the bottom of a custom list.
CREATE FUNCTION get_default_sort_key(is_system boolean, added_at timestamptz) RETURNS bigint
LANGUAGE sql STABLE
RETURN (extract(epoch FROM added_at) * 1000000)::bigint * CASE WHEN is_system THEN -1 ELSE 1 END;

CREATE FUNCTION update_item_count() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  count_change integer := coalesce(NEW.is_present::int, 0) - coalesce(OLD.is_present::int, 0);
BEGIN
  IF count_change <> 0 THEN
    UPDATE lists
       SET item_count = item_count + count_change
     WHERE id = coalesce(NEW.list_id, OLD.list_id);
  END IF;
  RETURN NULL;
END
$$;
CREATE TRIGGER update_item_count AFTER INSERT OR DELETE OR UPDATE OF is_present ON list_items
FOR EACH ROW EXECUTE FUNCTION update_item_count();

CREATE TABLE ratings (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title_id uuid NOT NULL REFERENCES titles,
  -- NULL on the tombstone of a cleared rating.
  half_stars smallint CHECK (half_stars BETWEEN 1 AND 10),
  score real GENERATED ALWAYS AS (half_stars / 2.0) STORED,
  edited_at timestamptz NOT NULL,
  is_imported boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, title_id)
);
CREATE INDEX ON ratings (title_id);

CREATE FUNCTION add_to_rating_totals(rating ratings, count_change integer) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE titles
     SET rating_count = rating_count + count_change,
         half_star_sum = half_star_sum + count_change * rating.half_stars,
         rating_distribution[rating.half_stars] = rating_distribution[rating.half_stars] + count_change
   WHERE id = rating.title_id;
END
$$;

CREATE FUNCTION update_rating_totals() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.half_stars IS NOT NULL THEN
    PERFORM add_to_rating_totals(OLD, -1);
  END IF;
  IF NEW.half_stars IS NOT NULL THEN
    PERFORM add_to_rating_totals(NEW, 1);
  END IF;
  RETURN NULL;
END
$$;
CREATE TRIGGER update_rating_totals AFTER INSERT OR DELETE OR UPDATE OF half_stars, title_id ON ratings
FOR EACH ROW EXECUTE FUNCTION update_rating_totals();

-- Each present item as the API returns it to the list's owner. Finding a position counts the items
-- before it, so this serves single items and not pages.
CREATE FUNCTION own_list_items(reader_locale text)
RETURNS TABLE (list_id uuid, title_id uuid, user_id uuid, template text, item json)
LANGUAGE sql STABLE AS $$
  SELECT items.list_id, items.title_id, lists.user_id, lists.template,
         json_build_object(
           'titleId', items.title_id,
           'position', (
             SELECT count(*) FROM list_items
              WHERE list_id = items.list_id AND is_present
                AND (sort_key, title_id) <= (items.sort_key, items.title_id)
           ),
           'note', items.note,
           'watchedOn', items.watched_on,
           'addedAt', replace(to_json(items.added_at) #>> '{}', '+00:00', 'Z'),
           'score', (SELECT score FROM ratings WHERE user_id = lists.user_id AND title_id = items.title_id),
           'title', (SELECT summary FROM localized_titles(reader_locale) WHERE id = items.title_id)
         )
    FROM list_items AS items JOIN lists ON lists.id = items.list_id
   WHERE items.is_present
$$;
