import type { Country } from '../../db/schema/columns.js';

/** Each postal region code, with the names and abbreviations that people type for it. */
const REGION_NAMES: Record<Country, Record<string, string[]>> = {
  CA: {
    AB: ['Alberta', 'Alta'],
    BC: ['British Columbia', 'Colombie-Britannique'],
    MB: ['Manitoba', 'Man'],
    NB: ['New Brunswick', 'Nouveau-Brunswick'],
    NL: ['Newfoundland and Labrador', 'Newfoundland', 'Nfld', 'Terre-Neuve-et-Labrador'],
    NS: ['Nova Scotia', 'Nouvelle-Écosse'],
    NT: ['Northwest Territories', 'NWT', 'Territoires du Nord-Ouest'],
    NU: ['Nunavut'],
    ON: ['Ontario', 'Ont'],
    PE: ['Prince Edward Island', 'PEI', 'Île-du-Prince-Édouard'],
    QC: ['Quebec', 'Que', 'PQ'],
    SK: ['Saskatchewan', 'Sask'],
    YT: ['Yukon', 'Yukon Territory'],
  },
  US: {
    AL: ['Alabama', 'Ala'],
    AK: ['Alaska'],
    AZ: ['Arizona', 'Ariz'],
    AR: ['Arkansas', 'Ark'],
    CA: ['California', 'Calif'],
    CO: ['Colorado', 'Colo'],
    CT: ['Connecticut', 'Conn'],
    DE: ['Delaware', 'Del'],
    DC: ['District of Columbia', 'Washington DC'],
    FL: ['Florida', 'Fla'],
    GA: ['Georgia'],
    HI: ['Hawaii'],
    ID: ['Idaho'],
    IL: ['Illinois', 'Ill'],
    IN: ['Indiana', 'Ind'],
    IA: ['Iowa'],
    KS: ['Kansas', 'Kan'],
    KY: ['Kentucky'],
    LA: ['Louisiana'],
    ME: ['Maine'],
    MD: ['Maryland'],
    MA: ['Massachusetts', 'Mass'],
    MI: ['Michigan', 'Mich'],
    MN: ['Minnesota', 'Minn'],
    MS: ['Mississippi', 'Miss'],
    MO: ['Missouri'],
    MT: ['Montana', 'Mont'],
    NE: ['Nebraska', 'Neb'],
    NV: ['Nevada', 'Nev'],
    NH: ['New Hampshire'],
    NJ: ['New Jersey'],
    NM: ['New Mexico'],
    NY: ['New York'],
    NC: ['North Carolina'],
    ND: ['North Dakota'],
    OH: ['Ohio'],
    OK: ['Oklahoma', 'Okla'],
    OR: ['Oregon', 'Ore'],
    PA: ['Pennsylvania', 'Penn'],
    RI: ['Rhode Island'],
    SC: ['South Carolina'],
    SD: ['South Dakota'],
    TN: ['Tennessee', 'Tenn'],
    TX: ['Texas', 'Tex'],
    UT: ['Utah'],
    VT: ['Vermont'],
    VA: ['Virginia'],
    WA: ['Washington', 'Wash'],
    WV: ['West Virginia', 'W Va'],
    WI: ['Wisconsin', 'Wis'],
    WY: ['Wyoming', 'Wyo'],
    AS: ['American Samoa'],
    GU: ['Guam'],
    MP: ['Northern Mariana Islands'],
    PR: ['Puerto Rico'],
    VI: ['Virgin Islands', 'US Virgin Islands'],
    AA: ['Armed Forces Americas'],
    AE: ['Armed Forces Europe'],
    AP: ['Armed Forces Pacific'],
  },
};

/** Matches a code or a name, ignoring case, accents, spaces and punctuation. */
export function findRegionCode(country: Country, text: string): string | undefined {
  const key = toComparisonKey(text);
  return Object.entries(REGION_NAMES[country]).find(([code, names]) =>
    [code, ...names].some(name => toComparisonKey(name) === key),
  )?.[0];
}

function toComparisonKey(text: string): string {
  return text
    .normalize('NFD')
    .toUpperCase()
    .replaceAll('&', 'AND')
    .replace(/[^A-Z0-9]/g, '');
}
