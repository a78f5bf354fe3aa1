const defineCase = (type, areaName, scene, title, description, resultNote) => ({
  type, areaName, scene, title, description, resultNote,
});

/** Problems that the demo orders report. A case without `areaName` happens in a flat. */
export const ORDER_CASES = {
  ceiling: defineCase('repair', null, 'pipe', 'Water leaking through ceiling', 'Dripping above the bathroom door. The resident has put a bucket under it and is at home all day.', 'Replaced the corroded coupling in the flat above. Dry after a 20-minute test.'),
  sink: defineCase('repair', null, 'pipe', 'Pipe under kitchen sink drips', 'The cabinet floor is wet every morning.', 'Fitted a new seal and tightened the joint.'),
  plaster: defineCase('repair', null, 'wall', 'Plaster cracked beside the window', 'The crack has grown since the last heavy rain.', 'Sealed the frame outside, then filled and painted the wall.'),
  rubbish: defineCase('complaint', null, 'bins', 'Rubbish left beside the bins', 'Bags and boxes have been there for two days, and the smell reaches the flat.', 'Cleared and washed the area. The contractor will add an evening collection.'),
  slamming: defineCase('complaint', null, 'door', 'Stairwell door slams at night', 'It wakes the children. The resident would like a call back.', 'Slowed the door closer and called the resident.'),
  pathLight: defineCase('public-area', 'East garden', 'lamp', 'Path light out by east gate', 'The third lamp from the gate is dark, and the steps are hard to see.', 'Replaced the lamp and its driver.'),
  rampLight: defineCase('public-area', 'Car park', 'lamp', 'Ramp light flickers', 'Drivers cannot see the kerb on the way down.', 'Dried the junction box and remade the connection.'),
  pump: defineCase('equipment-repair', 'Tower 1', 'pump', 'Booster pump 2 loses pressure', 'Outlet pressure drops to 0.21 MPa after start-up.', 'Replaced the mechanical seal. Pressure holds at 0.45 MPa.'),
  fireDoor: defineCase('quality-rectify', 'Tower 2', 'door', 'Fire door does not close', 'It stops about 10 cm short of the frame.', 'Realigned the hinges. The door now latches by itself.'),
  paint: defineCase('quality-rectify', 'Clubhouse', 'wall', 'Paint peeling in the reading room', 'A patch beside the window, in plain view of visitors.', 'Scraped, primed and repainted the wall.'),
};

export const AREA_LOCATIONS = {
  'East garden': 'Steps by the east gate',
  'Car park': 'Entrance ramp',
  'Tower 1': 'Tower 1, pump room B2',
  'Tower 2': 'Tower 2, ground floor stairwell',
  Clubhouse: 'Reading room',
};

