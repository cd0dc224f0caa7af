export function MosqueAdminSection() {
  return null;
}
