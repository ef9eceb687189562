export const INITIAL_SCHEMA = `
CREATE TABLE players (
  id TEXT PRIMARY KEY,
  singleton INTEGER NOT NULL UNIQUE DEFAULT 1 CHECK (singleton = 1),
  name TEXT NOT NULL CHECK (length(name) <= 30),
  handicap_index REAL NOT NULL CHECK (handicap_index BETWEEN -10 AND 54),
  updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE courses (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  tee_name TEXT NOT NULL CHECK (length(tee_name) <= 30),
  hole_count INTEGER NOT NULL CHECK (hole_count IN (9, 18)),
  course_rating REAL NOT NULL CHECK (course_rating BETWEEN 25 AND 85),
  slope_rating INTEGER NOT NULL CHECK (slope_rating BETWEEN 55 AND 155),
  archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE course_holes (
  id TEXT PRIMARY KEY,
  course_id TEXT NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
  number INTEGER NOT NULL CHECK (number BETWEEN 1 AND 18),
  par INTEGER NOT NULL CHECK (par BETWEEN 3 AND 6),
  stroke_index INTEGER NOT NULL CHECK (stroke_index BETWEEN 1 AND 18),
  UNIQUE (course_id, number),
  UNIQUE (course_id, stroke_index)
) STRICT;

CREATE TABLE rounds (
  id TEXT PRIMARY KEY,
  course_id TEXT NOT NULL REFERENCES courses (id) ON DELETE RESTRICT,
  tee_name TEXT NOT NULL,
  started_at TEXT NOT NULL,
  finished_at TEXT,
  status TEXT NOT NULL CHECK (status IN ('in_progress', 'paused', 'finished')),
  handicap_index_used REAL NOT NULL CHECK (handicap_index_used BETWEEN -10 AND 54),
  course_rating_used REAL NOT NULL CHECK (course_rating_used BETWEEN 25 AND 85),
  slope_used INTEGER NOT NULL CHECK (slope_used BETWEEN 55 AND 155),
  playing_handicap INTEGER NOT NULL,
  compare_round_id TEXT REFERENCES rounds (id) ON DELETE SET NULL,
  current_hole INTEGER NOT NULL CHECK (current_hole BETWEEN 1 AND 18),
  weather TEXT NOT NULL CHECK (weather IN ('sunny', 'cloudy', 'windy', 'rain', 'cold', 'hot')),
  mood TEXT NOT NULL CHECK (mood IN ('great', 'good', 'neutral', 'poor', 'bad')),
  note TEXT NOT NULL CHECK (length(note) <= 1000),
  CHECK ((status = 'finished') = (finished_at IS NOT NULL))
) STRICT;

-- Every indexed row has the same key, so at most one round is in progress or paused.
CREATE UNIQUE INDEX rounds_active ON rounds (status <> 'finished') WHERE status <> 'finished';
CREATE INDEX rounds_by_start ON rounds (started_at, id);
CREATE INDEX rounds_by_course ON rounds (course_id, started_at, id, status);
CREATE INDEX rounds_by_comparison ON rounds (compare_round_id);

CREATE TABLE round_holes (
  id TEXT NOT NULL UNIQUE,
  round_id TEXT NOT NULL REFERENCES rounds (id) ON DELETE CASCADE,
  hole_number INTEGER NOT NULL CHECK (hole_number BETWEEN 1 AND 18),
  par INTEGER NOT NULL CHECK (par BETWEEN 3 AND 6),
  stroke_index INTEGER NOT NULL CHECK (stroke_index BETWEEN 1 AND 18),
  strokes_received INTEGER NOT NULL,
  quick_strokes INTEGER CHECK (quick_strokes BETWEEN 1 AND 15),
  PRIMARY KEY (round_id, hole_number)
) STRICT, WITHOUT ROWID;

CREATE TABLE strokes (
  id TEXT PRIMARY KEY,
  round_hole_id TEXT NOT NULL REFERENCES round_holes (id) ON DELETE CASCADE,
  seq INTEGER NOT NULL CHECK (seq BETWEEN 1 AND 15),
  club TEXT NOT NULL CHECK (club IN (
    'driver', 'wood3', 'wood4', 'wood5', 'hybrid', 'iron3', 'iron4', 'iron5', 'iron6', 'iron7',
    'iron8', 'iron9', 'pitching_wedge', 'gap_wedge', 'sand_wedge', 'lob_wedge', 'putter'
  )),
  swing_type TEXT NOT NULL CHECK (swing_type IN (
    'full', 'half', 'chip', 'pitch', 'bunker', 'putt', 'punch'
  )),
  location TEXT NOT NULL CHECK (location IN (
    'tee', 'fairway', 'rough', 'bunker', 'green', 'fringe', 'water', 'out_of_bounds'
  )),
  direction TEXT NOT NULL CHECK (direction IN ('left', 'straight', 'right', 'short', 'long')),
  penalty INTEGER NOT NULL CHECK (penalty IN (0, 1)),
  note TEXT NOT NULL CHECK (length(note) <= 500),
  UNIQUE (round_hole_id, seq)
) STRICT;

-- Covers hole_totals, which then reads no stroke rows.
CREATE INDEX strokes_by_hole ON strokes (round_hole_id, penalty);

CREATE TABLE teammates (
  id TEXT PRIMARY KEY,
  round_id TEXT NOT NULL REFERENCES rounds (id) ON DELETE CASCADE,
  seq INTEGER NOT NULL CHECK (seq BETWEEN 1 AND 3),
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
  handicap_index REAL CHECK (handicap_index BETWEEN -10 AND 54),
  playing_handicap INTEGER,
  UNIQUE (round_id, seq),
  CHECK ((handicap_index IS NULL) = (playing_handicap IS NULL))
) STRICT;

CREATE TABLE teammate_holes (
  teammate_id TEXT NOT NULL REFERENCES teammates (id) ON DELETE CASCADE,
  hole_number INTEGER NOT NULL CHECK (hole_number BETWEEN 1 AND 18),
  strokes INTEGER NOT NULL CHECK (strokes BETWEEN 1 AND 15),
  PRIMARY KEY (teammate_id, hole_number)
) STRICT, WITHOUT ROWID;

-- The golfer's total on each hole, penalties included; NULL if the hole is unscored.
CREATE VIEW hole_totals AS
SELECT
  round_id,
  hole_number,
  coalesce(
    (SELECT sum(1 + penalty) FROM strokes WHERE round_hole_id = round_holes.id),
    quick_strokes
  ) AS stroke_count
FROM round_holes;
`;
