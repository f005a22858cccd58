BEGIN TRANSACTION;
CREATE TABLE calibrations (firearmId TEXT NOT NULL, mode TEXT NOT NULL, sensitivity INTEGER NOT NULL, PRIMARY KEY (firearmId, mode));
INSERT INTO "calibrations" VALUES('1c156b0b-9cb1-4a69-b1b3-66c8454f87cc','live',3);
CREATE TABLE drills (
      id TEXT PRIMARY KEY NOT NULL, name TEXT NOT NULL, description TEXT NOT NULL, expectedShotCount INTEGER,
      reloadShots TEXT NOT NULL, transitionShots TEXT NOT NULL, parMs INTEGER, distance INTEGER, distanceUnit TEXT NOT NULL,
      repetitionCount INTEGER NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, deleted INTEGER NOT NULL
    );
INSERT INTO "drills" VALUES('820afa5c-ea68-4006-9610-00b82a39c816','Two-Reload-Two','From the holster',4,'[3]','[]',3500,10,'m',1,'2027-01-08T02:55:51.335Z','2027-01-08T02:55:51.335Z',0);
CREATE TABLE firearms (
      id TEXT PRIMARY KEY NOT NULL, name TEXT NOT NULL, caliber TEXT NOT NULL, division TEXT NOT NULL,
      archived INTEGER NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, deleted INTEGER NOT NULL
    );
INSERT INTO "firearms" VALUES('1c156b0b-9cb1-4a69-b1b3-66c8454f87cc','Shadow 2','9mm','Production',0,'2027-01-08T02:55:51.327Z','2027-01-08T02:55:51.327Z',0);
CREATE TABLE outbox (
      id TEXT PRIMARY KEY NOT NULL, entity TEXT NOT NULL, entityId TEXT NOT NULL, sessionId TEXT, op TEXT NOT NULL,
      pushOrder INTEGER NOT NULL, updatedAt TEXT NOT NULL, attempts INTEGER NOT NULL DEFAULT 0, nextTryAt TEXT,
      state TEXT NOT NULL DEFAULT 'pending', errorCode TEXT, errorMessage TEXT, payload TEXT,
      UNIQUE (entity, entityId)
    );
INSERT INTO "outbox" VALUES('64e9f77a-5afa-44bf-837c-43508c3741bd','run','c57ef071-d38f-4bf3-847d-cb7ebc93fc49','b6df2745-f218-47e2-91f7-9105f50c4f42','upsert',3,'2027-01-08T02:55:51.924Z',0,NULL,'pending',NULL,NULL,'{"id":"c57ef071-d38f-4bf3-847d-cb7ebc93fc49","sessionId":"b6df2745-f218-47e2-91f7-9105f50c4f42","shotMode":"multi","sensitivity":5,"startDelayMs":2000,"beepAt":"2027-01-05T12:02:00.000Z","firstShotMs":1100,"totalMs":3600,"status":"complete","source":"timer","isStartEstimated":false,"expectedShotCount":4,"reloadShots":[3],"transitionShots":[],"parMs":3500,"score":null,"shots":[{"id":"589acdf2-1a06-4ef6-8141-af05de89eb3e","index":0,"timeMs":400,"splitMs":0,"peakDb":-3,"removed":true},{"id":"1c87f245-f945-46fb-931b-3e01bc94b81f","index":0,"timeMs":1100,"splitMs":0,"peakDb":-3,"removed":false},{"id":"950155cd-258f-4ae6-8cbe-b21c798005f0","index":1,"timeMs":1300,"splitMs":200,"peakDb":-3,"removed":false},{"id":"114b36e4-6688-420b-aa55-9573a2c11d26","index":2,"timeMs":3400,"splitMs":2100,"peakDb":-3,"removed":false},{"id":"345b01aa-851c-44cb-86f9-7d172f363fc9","index":3,"timeMs":3600,"splitMs":200,"peakDb":-3,"removed":false}],"updatedAt":"2027-01-08T02:55:51.924Z"}');
INSERT INTO "outbox" VALUES('4810a50c-6b24-4ab3-beab-49cb6ecd9893','run','c1f8f712-7124-4067-aa0b-4a0a1ffe7195','b6df2745-f218-47e2-91f7-9105f50c4f42','delete',7,'2027-01-08T02:55:51.926Z',0,NULL,'pending',NULL,NULL,'{"id":"c1f8f712-7124-4067-aa0b-4a0a1ffe7195","sessionId":"b6df2745-f218-47e2-91f7-9105f50c4f42"}');
INSERT INTO "outbox" VALUES('bcf22691-5090-42f0-8433-573ae40d0143','session','b6df2745-f218-47e2-91f7-9105f50c4f42','b6df2745-f218-47e2-91f7-9105f50c4f42','upsert',2,'2027-01-08T02:55:51.928Z',0,NULL,'pending',NULL,NULL,'{"id":"b6df2745-f218-47e2-91f7-9105f50c4f42","firearmId":"1c156b0b-9cb1-4a69-b1b3-66c8454f87cc","drillType":"Two-Reload-Two","location":"Bay 3","date":"2027-01-05T12:00:00.000Z","mode":"live","notes":"Don''t rush the reload 🎯","setup":{"expectedShotCount":4,"reloadShots":[3],"transitionShots":[],"parMs":3500,"distance":10,"distanceUnit":"m","repetitionCount":1,"shotMode":"multi","restMs":4000,"parStepMs":0,"minFirstShotMs":null,"isParOnly":false,"isAutoStopEnabled":false,"isFlashEnabled":false},"createdAt":"2027-01-08T02:55:51.362Z","updatedAt":"2027-01-08T02:55:51.928Z"}');
INSERT INTO "outbox" VALUES('de988566-b1fb-4e7d-8b78-8d42967673cb','photo','e1bf8a1f-97ff-4f3b-85ae-403410012ef5','b6df2745-f218-47e2-91f7-9105f50c4f42','upsert',4,'2027-01-08T02:55:51.941Z',0,NULL,'pending',NULL,NULL,'{"id":"e1bf8a1f-97ff-4f3b-85ae-403410012ef5","sessionId":"b6df2745-f218-47e2-91f7-9105f50c4f42","remoteKey":null,"width":2048,"height":1536,"createdAt":"2027-01-08T02:55:51.941Z","updatedAt":"2027-01-08T02:55:51.941Z"}');
INSERT INTO "outbox" VALUES('caa954da-6ac8-4b89-b76e-9c3e8af4036e','session','9291e3d6-97c0-5b1c-abf9-80ed2a30ec6b','9291e3d6-97c0-5b1c-abf9-80ed2a30ec6b','upsert',2,'2027-01-08T02:55:51.994Z',0,NULL,'pending',NULL,NULL,'{"id":"9291e3d6-97c0-5b1c-abf9-80ed2a30ec6b","firearmId":null,"drillType":"Draw","location":"","date":"2026-12-20T12:00:00.000Z","mode":"dry","notes":"","setup":{"expectedShotCount":1,"reloadShots":[],"transitionShots":[],"parMs":null,"distance":null,"distanceUnit":"yd","repetitionCount":1,"shotMode":"multi","restMs":4000,"parStepMs":0,"minFirstShotMs":null,"isParOnly":false,"isAutoStopEnabled":false,"isFlashEnabled":false},"createdAt":"2027-01-08T02:55:51.994Z","updatedAt":"2027-01-08T02:55:51.994Z"}');
INSERT INTO "outbox" VALUES('8926d7d4-1f4d-42b5-b654-13c2408cda13','run','c4436085-ce7b-512c-b53c-ee1923c5f48a','9291e3d6-97c0-5b1c-abf9-80ed2a30ec6b','upsert',3,'2027-01-08T02:55:51.995Z',0,NULL,'pending',NULL,NULL,NULL);
INSERT INTO "outbox" VALUES('16739efd-1356-4018-aac5-ef4c9bd6b541','run','b40cf3b1-b8e4-51e1-970a-e809c4875788','9291e3d6-97c0-5b1c-abf9-80ed2a30ec6b','upsert',3,'2027-01-08T02:55:51.995Z',0,NULL,'pending',NULL,NULL,NULL);
CREATE TABLE photoFiles (
      photoId TEXT PRIMARY KEY NOT NULL, localUri TEXT NOT NULL, uploadState TEXT NOT NULL,
      attempts INTEGER NOT NULL DEFAULT 0, nextTryAt TEXT,
      state TEXT NOT NULL DEFAULT 'pending', errorCode TEXT, errorMessage TEXT
    );
INSERT INTO "photoFiles" VALUES('a49f2271-8309-457d-b551-10fe20c74afe','photos/be26d83e-5412-4b57-b298-e81f53eb5ef2/a49f2271-8309-457d-b551-10fe20c74afe.jpg','uploaded',0,NULL,'synced',NULL,NULL);
INSERT INTO "photoFiles" VALUES('e1bf8a1f-97ff-4f3b-85ae-403410012ef5','photos/be26d83e-5412-4b57-b298-e81f53eb5ef2/e1bf8a1f-97ff-4f3b-85ae-403410012ef5.jpg','local',0,NULL,'pending',NULL,NULL);
CREATE TABLE photos (
      id TEXT PRIMARY KEY NOT NULL, sessionId TEXT NOT NULL, remoteKey TEXT, width INTEGER NOT NULL, height INTEGER NOT NULL,
      createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, deleted INTEGER NOT NULL
    );
INSERT INTO "photos" VALUES('a49f2271-8309-457d-b551-10fe20c74afe','b6df2745-f218-47e2-91f7-9105f50c4f42','be/be26d83e-5412-4b57-b298-e81f53eb5ef2/a49f2271-8309-457d-b551-10fe20c74afe.jpg',2048,1536,'2027-01-08T02:55:51.470Z','2027-01-08T02:55:51.470Z',0);
INSERT INTO "photos" VALUES('e1bf8a1f-97ff-4f3b-85ae-403410012ef5','b6df2745-f218-47e2-91f7-9105f50c4f42',NULL,2048,1536,'2027-01-08T02:55:51.941Z','2027-01-08T02:55:51.941Z',0);
CREATE TABLE properties (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
INSERT INTO "properties" VALUES('lastQuickStart','{"sessionId":"b6df2745-f218-47e2-91f7-9105f50c4f42"}');
INSERT INTO "properties" VALUES('syncEpoch','"a66cd72d-910e-4ff6-a63b-541ebb10f3c4"');
INSERT INTO "properties" VALUES('syncCursor','"2027-01-08T02:55:51.837Z"');
CREATE TABLE runEnvelopes (runId TEXT PRIMARY KEY NOT NULL, binMs REAL NOT NULL, levels TEXT NOT NULL, candidates TEXT NOT NULL);
INSERT INTO "runEnvelopes" VALUES('2af10726-1e41-4fcd-ba0d-e9845c6d12c0',10.0,'AMgo','[{"timeMs":900,"peakDb":-25}]');
CREATE TABLE runs (
      id TEXT PRIMARY KEY NOT NULL, deleted INTEGER NOT NULL, sessionId TEXT NOT NULL, shotMode TEXT NOT NULL,
      sensitivity INTEGER, startDelayMs INTEGER, beepAt TEXT NOT NULL, firstShotMs INTEGER, totalMs INTEGER,
      status TEXT NOT NULL, source TEXT NOT NULL, isStartEstimated INTEGER NOT NULL, expectedShotCount INTEGER, parMs INTEGER,
      shotCount INTEGER NOT NULL, validTotalMs INTEGER,
      splitCount INTEGER NOT NULL, splitSumMs INTEGER NOT NULL, bestSplitMs INTEGER,
      sameTargetCount INTEGER NOT NULL, sameTargetSumMs INTEGER NOT NULL,
      transitionCount INTEGER NOT NULL, transitionSumMs INTEGER NOT NULL,
      reloadCount INTEGER NOT NULL, reloadSumMs INTEGER NOT NULL, hitFactor REAL, isParMade INTEGER,
      updatedAt TEXT NOT NULL, reloadShots TEXT NOT NULL, transitionShots TEXT NOT NULL, score TEXT, shots TEXT NOT NULL
    );
INSERT INTO "runs" VALUES('c1f8f712-7124-4067-aa0b-4a0a1ffe7195',1,'b6df2745-f218-47e2-91f7-9105f50c4f42','multi',5,2000,'2027-01-05T12:03:00.000Z',900,2200,'complete','timer',0,4,3500,4,2200,3,1300,100,2,300,0,0,1,1000,NULL,1,'2027-01-08T02:55:51.926Z','[3]','[]',NULL,'[["93d2050f-9b1f-4bfe-9da6-083ef7b5ef4c",0,900,0,-3,0],["be2817a7-9667-4c4f-b92b-647075dfc307",1,1000,100,-3,0],["40b05673-80a7-41bf-86fc-5105cac4a972",2,2000,1000,-3,0],["a20e2267-f9f6-4fcd-bf38-d8aa5d62f317",3,2200,200,-3,0]]');
INSERT INTO "runs" VALUES('2af10726-1e41-4fcd-ba0d-e9845c6d12c0',0,'b6df2745-f218-47e2-91f7-9105f50c4f42','multi',5,2000,'2027-01-05T12:01:00.000Z',1200,3250,'complete','timer',0,4,3500,4,3250,3,2050,250,2,500,0,0,1,1550,5.53846153846153832489e+00,1,'2027-01-08T02:55:51.444Z','[3]','[]','{"powerFactor":"minor","alpha":3,"charlie":1,"delta":0,"steel":0,"miss":0,"noShoot":0,"procedural":0}','[["a44617a3-7018-486c-86c5-03e7edc52422",0,1200,0,-3,0],["e969ad0e-e1a6-4044-871b-13453b53886d",1,1450,250,-3,0],["442f80dc-c21f-475d-bd26-66e2029677b7",2,3000,1550,-3,0],["f5bb0249-9163-45c5-826e-5d6d6de8057b",3,3250,250,-3,0]]');
INSERT INTO "runs" VALUES('c57ef071-d38f-4bf3-847d-cb7ebc93fc49',0,'b6df2745-f218-47e2-91f7-9105f50c4f42','multi',5,2000,'2027-01-05T12:02:00.000Z',1100,3600,'complete','timer',0,4,3500,4,3600,3,2500,200,2,400,0,0,1,2100,NULL,0,'2027-01-08T02:55:51.924Z','[3]','[]',NULL,'[["589acdf2-1a06-4ef6-8141-af05de89eb3e",0,400,0,-3,1],["1c87f245-f945-46fb-931b-3e01bc94b81f",0,1100,0,-3,0],["950155cd-258f-4ae6-8cbe-b21c798005f0",1,1300,200,-3,0],["114b36e4-6688-420b-aa55-9573a2c11d26",2,3400,2100,-3,0],["345b01aa-851c-44cb-86f9-7d172f363fc9",3,3600,200,-3,0]]');
INSERT INTO "runs" VALUES('c4436085-ce7b-512c-b53c-ee1923c5f48a',0,'9291e3d6-97c0-5b1c-abf9-80ed2a30ec6b','single',NULL,NULL,'2026-12-20T12:00:00.000Z',1300,1300,'complete','import',0,1,NULL,0,1300,0,0,NULL,0,0,0,0,0,0,NULL,NULL,'2027-01-08T02:55:51.995Z','[]','[]',NULL,'[]');
INSERT INTO "runs" VALUES('b40cf3b1-b8e4-51e1-970a-e809c4875788',0,'9291e3d6-97c0-5b1c-abf9-80ed2a30ec6b','single',NULL,NULL,'2026-12-20T12:00:00.001Z',1400,1400,'complete','import',0,1,NULL,0,1400,0,0,NULL,0,0,0,0,0,0,NULL,NULL,'2027-01-08T02:55:51.995Z','[]','[]',NULL,'[]');
CREATE TABLE sessionTotals (
    sessionId TEXT PRIMARY KEY NOT NULL, savedRunCount INTEGER, parOnlyRunCount INTEGER, roundCount INTEGER, runCount INTEGER,
    usualShotCount INTEGER, firstShotCount INTEGER, firstShotSumMs INTEGER, bestFirstShotMs INTEGER, bestMeasuredFirstShotMs INTEGER,
    totalCount INTEGER, totalSumMs INTEGER, bestTotalMs INTEGER,
    hitFactorCount INTEGER, hitFactorSum REAL, bestHitFactor REAL,
    splitCount INTEGER, splitSumMs INTEGER, bestSplitMs INTEGER, sameTargetCount INTEGER, sameTargetSumMs INTEGER,
    transitionCount INTEGER, transitionSumMs INTEGER, reloadCount INTEGER, reloadSumMs INTEGER,
    parRunCount INTEGER, parMadeCount INTEGER
  ) WITHOUT ROWID;
INSERT INTO "sessionTotals" VALUES('9291e3d6-97c0-5b1c-abf9-80ed2a30ec6b',2,0,2,2,NULL,2,2700,1300,1300,2,2700,1300,0,NULL,NULL,0,0,NULL,0,0,0,0,0,0,0,NULL);
INSERT INTO "sessionTotals" VALUES('b6df2745-f218-47e2-91f7-9105f50c4f42',2,0,8,2,4,2,2300,1100,1100,2,6850,3250,1,5.53846153846153832489e+00,5.53846153846153832489e+00,6,4550,200,4,900,0,0,2,3650,2,1);
CREATE TABLE sessions (
      id TEXT PRIMARY KEY NOT NULL, deleted INTEGER NOT NULL, firearmId TEXT, drillType TEXT NOT NULL, drillKey TEXT NOT NULL,
      date TEXT NOT NULL, mode TEXT NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL,
      location TEXT NOT NULL, setup TEXT NOT NULL, notes TEXT NOT NULL
    );
INSERT INTO "sessions" VALUES('b6df2745-f218-47e2-91f7-9105f50c4f42',0,'1c156b0b-9cb1-4a69-b1b3-66c8454f87cc','Two-Reload-Two','two-reload-two','2027-01-05T12:00:00.000Z','live','2027-01-08T02:55:51.362Z','2027-01-08T02:55:51.928Z','Bay 3','{"expectedShotCount":4,"reloadShots":[3],"transitionShots":[],"parMs":3500,"distance":10,"distanceUnit":"m","repetitionCount":1,"shotMode":"multi","restMs":4000,"parStepMs":0,"minFirstShotMs":null,"isParOnly":false,"isAutoStopEnabled":false,"isFlashEnabled":false}','Don''t rush the reload 🎯');
INSERT INTO "sessions" VALUES('9291e3d6-97c0-5b1c-abf9-80ed2a30ec6b',0,NULL,'Draw','draw','2026-12-20T12:00:00.000Z','dry','2027-01-08T02:55:51.994Z','2027-01-08T02:55:51.994Z','','{"expectedShotCount":1,"reloadShots":[],"transitionShots":[],"parMs":null,"distance":null,"distanceUnit":"yd","repetitionCount":1,"shotMode":"multi","restMs":4000,"parStepMs":0,"minFirstShotMs":null,"isParOnly":false,"isAutoStopEnabled":false,"isFlashEnabled":false}','');
CREATE TABLE staleSessions (sessionId TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;
CREATE INDEX sessionsByDate ON sessions (deleted, date, id, mode, firearmId, drillKey);
CREATE INDEX sessionsByFirearm ON sessions (deleted, firearmId, date, id, mode, drillKey);
CREATE INDEX sessionsByDrill ON sessions (deleted, drillKey, date, id, mode, firearmId);
CREATE INDEX comparableSessions ON sessions (deleted, drillKey, firearmId, mode, date, id, drillType);
CREATE INDEX runsBySession ON runs (sessionId, deleted, beepAt, id);
CREATE INDEX runMetricsBySession ON runs (
      sessionId, deleted, status, firstShotMs, validTotalMs, hitFactor,
      sameTargetCount, sameTargetSumMs, transitionCount, transitionSumMs, reloadCount, reloadSumMs
    );
CREATE TRIGGER markStaleOnRunInsert BEFORE INSERT ON runs BEGIN
    INSERT OR IGNORE INTO staleSessions SELECT NEW.sessionId UNION ALL SELECT sessionId FROM runs WHERE id = NEW.id;
  END;
CREATE TRIGGER markStaleOnRunUpdate AFTER UPDATE ON runs BEGIN
    INSERT OR IGNORE INTO staleSessions VALUES (OLD.sessionId), (NEW.sessionId);
  END;
CREATE TRIGGER markStaleOnRunDelete AFTER DELETE ON runs BEGIN
    INSERT OR IGNORE INTO staleSessions VALUES (OLD.sessionId);
  END;
CREATE TRIGGER refreshSessionTotals AFTER DELETE ON staleSessions BEGIN
    DELETE FROM sessionTotals WHERE sessionId = OLD.sessionId;
    INSERT INTO sessionTotals SELECT OLD.sessionId, * FROM (
      SELECT COUNT(*) AS savedRunCount, SUM(status = 'noShots' AND parMs IS NOT NULL),
        TOTAL(CASE WHEN shotCount = 0 AND status = 'complete' THEN expectedShotCount ELSE shotCount END)
      FROM runs WHERE sessionId = OLD.sessionId AND deleted = 0
    ), (
      SELECT COUNT(*), usualShotCount,
        COUNT(firstShotMs), SUM(firstShotMs), MIN(firstShotMs), MIN(CASE WHEN isStartEstimated = 0 THEN firstShotMs END),
        COUNT(validTotalMs), SUM(validTotalMs), MIN(CASE WHEN isStartEstimated = 0 AND (shotCount = 0 OR shotCount >= IFNULL(expectedShotCount, usualShotCount)) AND shotCount <> 1 THEN totalMs END),
        COUNT(hitFactor), SUM(hitFactor), MAX(CASE WHEN isStartEstimated = 0 AND (shotCount = 0 OR shotCount >= IFNULL(expectedShotCount, usualShotCount)) THEN hitFactor END),
        SUM(splitCount), SUM(splitSumMs), MIN(bestSplitMs), SUM(sameTargetCount), SUM(sameTargetSumMs),
        SUM(transitionCount), SUM(transitionSumMs), SUM(reloadCount), SUM(reloadSumMs),
        COUNT(isParMade), SUM(isParMade)
      FROM (
        SELECT MAX(shotCount) AS usualShotCount FROM (
          SELECT shotCount FROM runs WHERE sessionId = OLD.sessionId AND deleted = 0 AND status = 'complete' AND shotCount > 0 GROUP BY shotCount ORDER BY COUNT(*) DESC, shotCount DESC LIMIT 1
        )
      ) CROSS JOIN runs WHERE sessionId = OLD.sessionId AND deleted = 0 AND status = 'complete'
    ) WHERE savedRunCount > 0;
  END;
CREATE INDEX photosBySession ON photos (sessionId);
CREATE INDEX outboxBySession ON outbox (sessionId, state);
CREATE INDEX outboxBySchedule ON outbox (state, nextTryAt, pushOrder);
CREATE INDEX photoFilesBySchedule ON photoFiles (state, nextTryAt);
COMMIT;
PRAGMA user_version = 1;
