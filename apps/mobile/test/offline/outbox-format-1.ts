/** A phone's database and photo file as the first release leaves them. Never edit: every later version must open them. */
export const PHOTO_URI = "file:///documents/unsent-photos/p1.jpg";

export const DATABASE = `
CREATE TABLE unsent (position INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE, owner TEXT NOT NULL, json TEXT NOT NULL);
INSERT INTO unsent (id, owner, json) VALUES
('k1', 'veteran http://127.0.0.1:8000', '{"id":"k1","change":{"entity":"job","jobId":"job","op":"command","command":"start"},"jobName":"J-0001 Footpath","savedAt":"2027-01-04T21:00:00.000Z","attempts":0,"flag":null}'),
('k2', 'veteran http://127.0.0.1:8000', '{"id":"k2","change":{"entity":"measurement","jobId":"job","id":"m1","op":"create","fields":{"label":"Path","shape":"slab","lengthM":10,"widthM":3,"depthM":0.1,"wastePct":10,"bulking":null}},"jobName":"J-0001 Footpath","savedAt":"2027-01-04T21:01:00.000Z","attempts":2,"flag":null}'),
('k3', 'veteran http://127.0.0.1:8000', '{"id":"k3","change":{"entity":"photo","jobId":"job","id":"p1","op":"create","fields":{"stage":"before","caption":null,"takenAt":"2027-01-04T21:02:00.000Z","lat":-33.87,"lng":151.21}},"jobName":"J-0001 Footpath","savedAt":"2027-01-04T21:02:00.000Z","attempts":0,"flag":null}'),
('k4', 'veteran http://127.0.0.1:8000', '{"id":"k4","change":{"entity":"task","jobId":"other","id":"t1","op":"update","changes":{"done":true}},"jobName":"J-0002 Driveway","savedAt":"2027-01-04T21:03:00.000Z","attempts":1,"flag":{"kind":"refused","status":409,"message":"This job is completed.","problems":[]}}');
`;
