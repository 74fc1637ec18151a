-- Foreigners' documents are numbered apart from Colombians', so a CE may have
-- the number of someone else's CC. `documentKey` in the domain says the same.
ALTER TABLE customers DROP CONSTRAINT one_document_a_workshop;

CREATE UNIQUE INDEX one_document_a_workshop ON customers (
  workshop_id,
  national_id,
  (CASE WHEN document_type IN ('CE', 'PPT', 'passport') THEN document_type ELSE 'CC' END)
);
