import { previewProductFile } from './import/previewProductFile';

previewProductFile(process.argv.slice(2)).then(
  (preview) => console.log(JSON.stringify(preview, null, 2)),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
