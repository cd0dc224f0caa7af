export function MosqueField() {
  return null;
}
