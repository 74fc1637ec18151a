-- Whether the stored receipt still shows the order as it stands.
ALTER TABLE orders ADD COLUMN receipt_is_current boolean NOT NULL DEFAULT false;

-- Pictures and PDFs are compressed already. Left as they are, they can be read in slices.
ALTER TABLE media ALTER COLUMN content SET STORAGE EXTERNAL;
