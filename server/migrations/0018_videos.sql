CREATE TABLE videos (
  id uuid PRIMARY KEY REFERENCES contents ON DELETE CASCADE,
  caption text NOT NULL CHECK (char_length(caption) <= 300),
  status text NOT NULL DEFAULT 'uploading'
    CHECK (status IN ('uploading', 'processing', 'ready', 'failed')),
  failure_reason text CHECK (failure_reason IN ('unreadable', 'too_long', 'server_error')),
  -- Identifies one transfer of one file, so that chunks of two files are never mixed.
  upload_id uuid NOT NULL,
  upload_started_at timestamptz NOT NULL DEFAULT now(),
  size_bytes integer NOT NULL CHECK (size_bytes > 0),
  received_bytes integer NOT NULL DEFAULT 0,
  attempt_count integer NOT NULL DEFAULT 0,
  duration_seconds integer CHECK (duration_seconds >= 0),
  aspect_ratio real CHECK (aspect_ratio > 0),
  dominant_color text,
  CHECK (received_bytes BETWEEN 0 AND size_bytes),
  CHECK ((status = 'uploading') = (received_bytes < size_bytes)),
  CHECK ((status = 'failed') = (failure_reason IS NOT NULL))
);
CREATE INDEX ON videos (upload_started_at) WHERE status = 'uploading';
