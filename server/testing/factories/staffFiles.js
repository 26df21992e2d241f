/** `content` is a buffer, or the lines of a CSV file. `options` are the other multipart fields. */
export function importStaffFile(admin, content, options = {}) {
  const buffer = Array.isArray(content) ? Buffer.from(content.join('\n')) : content;
  return admin.post('/members/import').field(options).attach('file', buffer, 'staff');
}
