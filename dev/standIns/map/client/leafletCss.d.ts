/** The router bundles this style sheet as text. */
declare module 'leaflet/dist/leaflet.css' {
  const styleSheet: string;
  export default styleSheet;
}
