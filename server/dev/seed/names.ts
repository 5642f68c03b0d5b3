import type {Random} from './random.js';

export type Person = {firstName: string; lastName: string; isFemale: boolean};

/** Female first names, male first names and last names that go together. */
const NAME_GROUPS: [string, string, string][] = [
  [
    'Olivia Grace Hannah Isla Freya Megan Ruth Zoe',
    'James Oliver Harry Callum Ethan Rhys Lewis Ben',
    'Bennett Clarke Hughes Palmer Reid Shaw Thornton Walsh Ashworth-Cole',
  ],
  [
    'Aoife Niamh Siobhán Ciara',
    'Cian Declan Seán Ronan',
    "O'Brien O'Connor Murphy Gallagher McCarthy",
  ],
  [
    'Camille Élodie Léa Manon Anne-Sophie',
    'François Hugo Mathieu Théo Jean-Luc',
    'Lefèvre Girard Laurent Fontaine Mercier',
  ],
  [
    'Lucía Carmen Valentina Beatriz Inês',
    'Diego Mateo Andrés João Rafael',
    'García Muñoz Navarro Ortega Gonçalves Silva',
  ],
  [
    'Astrid Ingrid Katrin Lena Maja',
    'Jürgen Lars Søren Felix Henrik',
    'Müller Lindqvist Schneider Jørgensen Hoffmann',
  ],
  [
    'Zofia Agnieszka Milena Katarzyna',
    'Piotr Marek Tomáš Wojciech',
    'Nowak Wójcik Mazur Król Kovač',
  ],
  [
    'Ananya Deepa Kavita Meera Nisha',
    'Arjun Rohan Vikram Sanjay Nikhil',
    'Patel Sharma Iyer Chatterjee Mehta Nair',
  ],
  [
    'Aisha Fatima Layla Noor Yasmin',
    'Omar Karim Tariq Samir Idris',
    'Haddad Rahman Mansour Aziz Al-Farsi',
  ],
  [
    'Abena Ngozi Folake Zuri Adaeze',
    'Kwame Chidi Tunde Kofi Emeka',
    'Adeyemi Mensah Boateng Nwosu Diallo',
  ],
  ['Jing Xiu Yan Hui', 'Wei Jun Hao Ming', 'Chen Wang Zhao Huang'],
  [
    'Yuki Hana Emi Aiko',
    'Kenji Haruto Ren Daichi',
    'Tanaka Sato Nakamura Mori',
  ],
  ['Linh Mai Thảo', 'Minh Đức Tuấn', 'Nguyễn Trần Phạm'],
  [
    'Giulia Chiara Francesca Elena',
    'Marco Luca Niccolò Matteo',
    "Rossi Ferrari Conti D'Angelo",
  ],
];

export function drawPerson(random: Random): Person {
  const [femaleNames, maleNames, lastNames] = random.pickItem(NAME_GROUPS);
  const isFemale = random.drawBoolean(0.5);
  return {
    firstName: random.pickItem((isFemale ? femaleNames : maleNames).split(' ')),
    lastName: random.pickItem(lastNames.split(' ')),
    isFemale,
  };
}
