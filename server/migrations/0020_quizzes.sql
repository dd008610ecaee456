-- Each jsonb text in these tables is an object with one string per locale.

CREATE TABLE quizzes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  slug text NOT NULL UNIQUE,
  title jsonb NOT NULL,
  description jsonb NOT NULL,
  artwork jsonb NOT NULL,
  artwork_version text GENERATED ALWAYS AS (left(md5(artwork::text), 8)) STORED
);

-- Rows are immutable, so that an attempt always shows the question that was asked. Editing a
-- question in the seed adds a row and deactivates the previous one.
CREATE TABLE quiz_questions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  quiz_id uuid NOT NULL REFERENCES quizzes,
  source_hash text NOT NULL,
  text jsonb NOT NULL,
  -- Element 0 is the correct option.
  options jsonb NOT NULL CHECK (jsonb_array_length(options) = 4),
  is_active boolean NOT NULL DEFAULT true,
  UNIQUE (quiz_id, source_hash)
);

CREATE TABLE quiz_attempts (
  id uuid PRIMARY KEY,
  quiz_id uuid NOT NULL REFERENCES quizzes,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  score smallint CHECK (score BETWEEN 0 AND 100),
  duration_ms integer CHECK (duration_ms >= 0),
  finished_at timestamptz,
  CHECK (num_nulls(score, duration_ms, finished_at) IN (0, 3))
);
CREATE INDEX ON quiz_attempts (user_id);

CREATE TABLE quiz_attempt_questions (
  attempt_id uuid NOT NULL REFERENCES quiz_attempts ON DELETE CASCADE,
  question_index smallint NOT NULL CHECK (question_index >= 0),
  question_id uuid NOT NULL REFERENCES quiz_questions,
  -- Indexes into quiz_questions.options, in display order.
  option_order integer[] NOT NULL,
  correct_index integer GENERATED ALWAYS AS (array_position(option_order, 0) - 1) STORED,
  started_at timestamptz,
  -- NULL until the question is answered or times out.
  outcome text CHECK (outcome IN ('correct', 'wrong', 'timeout')),
  selected_index smallint CHECK (selected_index BETWEEN 0 AND 3),
  duration_ms integer CHECK (duration_ms >= 0),
  PRIMARY KEY (attempt_id, question_index),
  CHECK ((outcome IS NULL) = (duration_ms IS NULL)),
  CHECK (outcome IS NULL OR started_at IS NOT NULL)
);

-- The only source of question text: a question whose clock has not started is absent.
CREATE FUNCTION started_quiz_questions(reader_locale text)
RETURNS TABLE (
  attempt_id uuid, question_index smallint, text text, options text[], started_at timestamptz,
  outcome text, selected_index smallint, correct_index integer
)
LANGUAGE sql STABLE AS $$
  SELECT attempt_id, question_index,
         questions.text ->> reader_locale,
         ARRAY(
           SELECT questions.options -> option_index ->> reader_locale
             FROM unnest(option_order) WITH ORDINALITY AS shuffled (option_index, position)
            ORDER BY position
         ),
         started_at, outcome, selected_index, correct_index
    FROM quiz_attempt_questions JOIN quiz_questions AS questions ON questions.id = question_id
   WHERE started_at IS NOT NULL
$$;

-- Maintained by the trigger on quiz_attempts.
CREATE TABLE best_quiz_attempts (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  quiz_id uuid NOT NULL REFERENCES quizzes,
  score smallint NOT NULL,
  duration_ms integer NOT NULL,
  finished_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, quiz_id)
);
CREATE INDEX ON best_quiz_attempts (quiz_id, score DESC, duration_ms, finished_at, user_id);

CREATE FUNCTION record_best_quiz_attempt() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO best_quiz_attempts AS best (user_id, quiz_id, score, duration_ms, finished_at)
  VALUES (NEW.user_id, NEW.quiz_id, NEW.score, NEW.duration_ms, NEW.finished_at)
  ON CONFLICT (user_id, quiz_id) DO UPDATE
     SET score = NEW.score, duration_ms = NEW.duration_ms, finished_at = NEW.finished_at
   WHERE (-NEW.score, NEW.duration_ms, NEW.finished_at) < (-best.score, best.duration_ms, best.finished_at);
  RETURN NULL;
END
$$;
CREATE TRIGGER record_best_quiz_attempt AFTER INSERT OR UPDATE OF finished_at ON quiz_attempts
FOR EACH ROW WHEN (NEW.finished_at IS NOT NULL) EXECUTE FUNCTION record_best_quiz_attempt();
