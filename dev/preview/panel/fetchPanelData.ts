/** Calls a route of the dev launcher's panel API. */
export async function fetchPanelData<Data>(
  path: string,
  method = 'GET',
): Promise<Data> {
  const response = await fetch(`/dev${path}`, { method });
  if (!response.ok) {
    throw new Error(`${method} /dev${path} responded with ${response.status}`);
  }
  return response.json();
}
