import querystring from 'node:querystring';
import { MAX_UPLOAD_BYTES } from '@hourwell/domain/limits';
import multer from 'multer';
import { TooLargeError, createInvalidInputError } from '../errors.js';

const parseMultipart = multer({
  limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10 },
  defParamCharset: 'utf8',
}).single('file');

/** Middleware that reads the multipart field `file` into `req.file`, and the rest into `req.body`. */
export function requireUpload(req, res, next) {
  parseMultipart(req, res, error => {
    if (error?.code === 'LIMIT_FILE_SIZE') {
      const details = { maxBytes: MAX_UPLOAD_BYTES };
      next(new TooLargeError('file_too_large', 'The file exceeds the limit of 10 MB.', details));
    } else if (error || !req.file) {
      const message = error?.message ?? 'Expected a multipart file';
      next(createInvalidInputError([{ field: 'file', message }]));
    } else {
      // React Native's FormData percent-encodes file names.
      req.file.originalname = querystring.unescape(req.file.originalname);
      next();
    }
  });
}
