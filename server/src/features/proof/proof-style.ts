/** The photos share the height that the text leaves, so that a proof fills one sheet. */
export const PROOF_STYLE = `
@page { margin: 14mm; }
* { box-sizing: border-box; }
body { max-width: 182mm; margin: 0 auto; font: 10pt/1.35 system-ui, sans-serif; color: #14181a;
  background: #fff; overflow-wrap: anywhere; }
header { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline;
  gap: 0 8mm; padding-bottom: 2mm; border-bottom: 2px solid; }
h1, header p { margin: 0; font-size: 15pt; font-weight: 700; }
h2 { margin: 4mm 0 1.5mm; font-size: 11pt; break-after: avoid; }
dl { display: grid; grid-template-columns: 32mm 1fr; gap: 1mm 3mm; margin: 0; }
dt, figcaption, footer { color: #484f53; }
dd { margin: 0; font-weight: 600; }
.facts { display: grid; grid-template-columns: 1fr 1fr; gap: 0 8mm; }
.remark { margin: 4mm 0 0; padding: 2mm 3mm; border: 1px solid; border-radius: 2mm; }
.photos { display: grid; grid-template-columns: repeat(var(--across), 1fr); gap: 3mm; }
figure { display: grid; grid-template: minmax(0, 1fr) minmax(8mm, auto) / 100%; min-width: 0;
  margin: 0; break-inside: avoid; }
img, .absent { display: grid; place-items: center; width: 100%; height: 100%;
  object-fit: contain; border: 1px solid #dcdfe1; }
figcaption, footer { font-size: 8pt; }
footer { margin-top: 4mm; }
button { display: block; min-height: 44px; margin: 0 0 16px auto; padding: 0 16px; border: 0;
  border-radius: 8px; font: inherit; font-size: 16px; font-weight: 600; color: #04282b;
  background: #05e6f2; cursor: pointer; }
button:active { opacity: 0.6; }
@media screen {
  body { padding: 16px; }
  img, .absent { aspect-ratio: 4 / 3; }
}
@media screen and (max-width: 600px) {
  .facts, .photos { grid-template-columns: 1fr; }
}
@media print {
  body { display: flex; flex-direction: column; max-height: 99vh; }
  .photos { flex: 0 1 170mm; min-height: 70mm; grid-auto-rows: minmax(0, 1fr); }
  button { display: none; }
}
`;
