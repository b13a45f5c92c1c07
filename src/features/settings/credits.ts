/** The data licenses prescribe the wording of these attributions. */
export const CREDITS = [
  'The drinks dictionary contains data from the sources below, filtered and modified. None of the publishers endorses this app.',
  'LWIN database © Liv-ex, https://www.liv-ex.com/lwin/, CC BY 4.0.',
  'Contains information from the Open Beer Database (http://openbeerdb.com/), which is made available under the Open Database License (https://opendatacommons.org/licenses/odbl/1-0/).',
  'Contains information licensed under the Open Government Licence – British Columbia.',
  'Iowa Liquor Products, State of Iowa, https://data.iowa.gov/, CC BY 4.0.',
  'Anderson, K., S. Nelgen and G. Puga, Database of Regional, National and Global Winegrape Bearing Areas by Variety, 2000 to 2023, University of Adelaide, https://doi.org/10.25909/32870405.v1, CC BY 4.0.',
  'Candiago, S., Tscholl, S., Bassani, L. et al., A geospatial inventory of regulatory information for wine protected designations of origin in Europe, Scientific Data 9, 394 (2022), https://doi.org/10.1038/s41597-022-01513-0, CC BY 4.0.',
  'eAmbrosia register of geographical indications © European Union, June 2026.',
  'INAO, Référentiel des produits sous SIQO, 31 December 2025, Licence Ouverte 2.0.',
  'CC BY 4.0: https://creativecommons.org/licenses/by/4.0/',
  'Fraunces typeface by Undercase Type, SIL Open Font License 1.1. Icons by Lucide, ISC License.',
];
