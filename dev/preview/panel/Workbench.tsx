export function Workbench() {
  return <iframe title="Homefolk" src="/" width={390} height={844} />;
}
