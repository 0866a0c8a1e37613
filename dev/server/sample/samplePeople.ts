import type { Group } from '@prelude/domain/access/groups';
import type { PersonContent } from '@prelude/domain/people/personSchemas';

function defineGroup(group: Group, names: string): PersonContent[] {
  return names.split(/,\s+/).map((name) => ({ name, groups: [group] }));
}

/** Sixty invented names. */
export const SAMPLE_PEOPLE: PersonContent[] = [
  ...defineGroup(
    'RS',
    `Joy Tanner, Ruth Kim, Ana López, Inés Quiñones, Linnea Hollowell, Wrenna Calloran, Marabel Ashgrove,
    Delphine Kestrelby, Mary Ann Van Orrel, Lan Vy Nguyễn, Mele Fakalelu, Odette Brightwater, Hazel Pennywell,
    Coralie Dunmarrow, Beatriz Salgueiro, Noor Haverleigh, Ingrid Sørlund, Philippa Larkmoor, Tess Mossgate,
    Adaeze Okonta, Rosalind Thackery, Yuna Marrable`,
  ),
  ...defineGroup(
    'EQ',
    `Daniel Reyes, Mark Olsen, Corwin Ashgrove, Declan O’Harrow, Perrin Mossgate, Thaddeus Dunmarrow,
    Sione Fakalelu, Anson Kestrelby, Tobin Larkmoor, Will Harker, Mateo Quiñones, Gideon Hollowell,
    Emeka Okonta, Lars Sørlund, João Salgueiro, Alden Pennywell, Hiram Calloran, Ravi Haverleigh,
    Everett Thackery, Minh Nguyễn, Jasper Brightwater, Owen Marrable`,
  ),
  ...defineGroup(
    'YM',
    `Tevita Fakalelu, Eli Tanner, Micah Larkmoor, Nico Quiñones, Rowan Calloran, Chidi Okonta, Finn Olsen,
    Asher Kim`,
  ),
  ...defineGroup(
    'YW',
    `Tamsin Ashgrove, Lucía Reyes, Freya Sørlund, Juniper Mossgate, Clara Hollowell, Maeve O’Harrow,
    Priya Haverleigh, Zoë Pennywell`,
  ),
];
