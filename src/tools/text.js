/** Joins the truthy `texts` into one line: 'Live · 6 shots'. */
export const joinDetails = texts => texts.filter(Boolean).join(' · ')
