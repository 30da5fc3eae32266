let firstRow = 0;

/** The first visible row of the List tab, kept while another tab shows. */
export const listPlace = () => firstRow;

export function rememberListPlace(row: number) {
  firstRow = row;
}
