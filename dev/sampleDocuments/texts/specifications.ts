import type { TextDocument } from './textDocument';

export const buildingSpecification: TextDocument = {
  title: 'Building specification',
  accentColor: '#22384f',
  hasPagePerSection: true,
  sections: {
    Preliminaries: {
      Scope:
        'Construct a two-storey dwelling with its services, driveway and landscaping, as drawn and specified. Comply with the National Construction Code and the conditions of consent.',
      Precedence:
        'Figured dimensions govern over scaled ones, and large-scale details over general drawings. Refer any discrepancy to the architect before the affected work starts.',
      'Hold points':
        'Give two working days of notice for the inspection of piers, slab reinforcement, framing, wet areas and stormwater. Cover no work until it has been passed.',
    },
    Earthworks: {
      Clearing:
        'Strip topsoil to 100 mm under the building and stockpile it clear of retained trees and drainage lines.',
      Filling:
        'Place approved fill in layers of no more than 150 mm, and compact each to 98% of standard maximum dry density.',
      Trenches:
        'Keep trenches free of water. Bench or shore any excavation deeper than 1500 mm before anyone enters it.',
    },
    Concrete: {
      Materials:
        'Use grade N25 with 20 mm aggregate and 100 mm slump. Add no water on site. Keep every delivery docket.',
      Reinforcement:
        'Support mesh on bar chairs at 800 mm centres with 30 mm top cover. Lap sheets by two cross wires and bars by 500 mm.',
      Curing:
        'Keep the slab continuously damp for seven days. Load it with no bricks or frames in the first three.',
    },
    Brickwork: {
      Bricks:
        'Lay face bricks in stretcher bond, blended from at least three packs, with 10 mm ironed joints in M3 mortar.',
      Cavities:
        'Keep a clear 40 mm cavity. Fix stainless steel ties at 600 mm centres each way, and at 300 mm beside openings.',
      Flashings:
        'Build in flashings over openings and at the base of each wall, with weepholes at 1200 mm centres.',
    },
    'Timber framing': {
      Walls:
        'Use 90 x 45 MGP10 termite-treated studs at 450 mm centres, with noggings at no more than 1350 mm.',
      Floors:
        'Install 300 mm I-joists at 450 mm centres. Never notch a flange. Glue and screw 19 mm flooring.',
      Trusses:
        'Erect, brace and tie down trusses to the fabricator’s layout. Keep them clear of internal walls.',
    },
    Roofing: {
      Sheeting:
        'Fix corrugated prepainted steel in single lengths over an insulating blanket. Remove swarf at the end of each day.',
      Rainwater:
        'Grade gutters at 1:500 to 90 mm downpipes, and connect them to the rainwater tank.',
      Access:
        'Install perimeter edge protection before any sheet is lifted onto the roof.',
    },
    'Windows and doors': {
      Windows:
        'Supply thermally broken aluminium frames with double glazing. Flash heads, jambs and sills before cladding.',
      'Safety glass':
        'Use Grade A safety glass in doors, side panels and bathrooms, and within 500 mm of a floor.',
      Doors:
        'Hang solid-core doors on three hinges. Seal all six faces before hanging.',
    },
    Insulation: {
      Walls:
        'Fit R2.7 batts without gaps or compression, behind a vapour-permeable wrap with taped laps.',
      Ceilings:
        'Lay R6.0 batts over the whole upper ceiling, keeping the clearances that each light fitting requires.',
    },
    Linings: {
      Plasterboard:
        'Fix 10 mm board to walls and 13 mm to ceilings, and finish to Level 4. Back-block ceiling joints.',
      'Wet areas':
        'Line bathrooms with 6 mm fibre cement, screwed at 200 mm centres. Use no stud adhesive behind tiles.',
    },
    Waterproofing: {
      Extent:
        'Waterproof the whole floor of each bathroom, and shower walls to their full height, to AS 3740.',
      Membrane:
        'Apply two coats of a Class III membrane over primer, with bond breakers at each junction. Turn the membrane down into every waste.',
      Testing:
        'Flood test each shower for 24 hours before tiling. Hand the applicator’s certificate to the site manager.',
    },
    Tiling: {
      Falls:
        'Grade floors evenly to the waste at between 1:80 and 1:50, so that no water ponds.',
      Joints:
        'Set out from the centre of each wall with 2 mm joints. Seal internal corners with sanitary silicone.',
    },
    Plumbing: {
      Water:
        'Install and pressure test pipework to AS/NZS 3500 before linings are fixed. Limit bathroom outlets to 50 degrees Celsius.',
      Drainage:
        'Lay 100 mm sewer pipes at no less than 1:60, with flexible joints where they leave the slab.',
    },
    Electrical: {
      Wiring:
        'Conceal all wiring and install it to AS/NZS 3000. Protect each final subcircuit with a 30 mA RCD.',
      Lighting:
        'Install dimmable 9 W LED downlights as shown on E-201. Confirm their positions on site before cutting.',
      'Smoke alarms':
        'Install interconnected photoelectric alarms on each storey, mains powered with battery backup.',
    },
    Painting: {
      Preparation:
        'Fill, sand and dust every surface. Do not paint below 10 degrees Celsius or in direct hot sun.',
      Systems:
        'Apply one sealer and two acrylic top coats to walls and ceilings, and a water-based enamel to doors and trims.',
    },
  },
};

export const finishesSchedule: TextDocument = {
  title: 'Finishes schedule',
  accentColor: '#6b4f36',
  sections: {
    Outside: {
      Roof: 'Corrugated steel in mid grey, with matching gutters and fascias.',
      Walls:
        'Sandstock face brick with off-white mortar below, and smooth weatherboards in warm white above.',
    },
    Inside: {
      'Living areas':
        '190 mm engineered oak boards with a matt finish. Low-sheen white walls.',
      Bedrooms: 'Wool loop carpet in pale grey on 10 mm underlay.',
      Bathrooms:
        '600 x 600 porcelain floor tiles with a P3 slip rating. Gloss white wall tiles to the ceiling.',
    },
  },
};
