export const getDatabaseSizeBytes = async (database) => {
  const { sizeBytes } = await database.getFirst(
    'SELECT page_count * page_size AS sizeBytes FROM pragma_page_count(), pragma_page_size()',
    [],
  );
  return sizeBytes;
};
