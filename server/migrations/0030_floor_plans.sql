-- Up Migration

-- An image never changes. Until a floor plan references it, only its uploader can read or use it.
CREATE TABLE floor_plan_images (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  uploader_id uuid NOT NULL REFERENCES operators,
  upload_sequence bigint GENERATED ALWAYS AS IDENTITY,
  content_type text NOT NULL CHECK (content_type IN ('image/png', 'image/jpeg')),
  width integer NOT NULL,
  height integer NOT NULL,
  content bytea NOT NULL
);

-- pins is an array of {targetType, targetId, x, y}, with x and y as fractions of the image's size.
CREATE TABLE floor_plans (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id text NOT NULL REFERENCES sites,
  name text NOT NULL,
  image_id uuid NOT NULL UNIQUE REFERENCES floor_plan_images,
  pins json NOT NULL,
  revision integer NOT NULL DEFAULT 1
);
