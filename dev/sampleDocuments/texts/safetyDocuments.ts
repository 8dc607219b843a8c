import type { TextDocument } from './textDocument';

export const siteSafetyPlan: TextDocument = {
  title: 'Site safety plan',
  accentColor: '#1d6b35',
  sections: {
    'Before you start': {
      Induction:
        'Complete the site induction and carry your construction safety card. Sign in when you arrive and sign off when you leave, every day.',
      'Protective equipment':
        'Wear a hard hat, high-visibility clothing and safety boots inside the fence. Add eye and hearing protection when cutting, grinding or nailing.',
      'High-risk work':
        'Give the site manager your safe work method statement before any high-risk work begins.',
    },
    'Hazards on this site': {
      Falls:
        'The stair void and the first-floor edge have guardrails. Never remove one. Use the scaffold only while its tag is green.',
      'Silica dust':
        'Cut brick, tile and fibre cement wet or with extraction, and wear a fit-tested P2 respirator. Do not dry sweep.',
      'Moving plant':
        'Trucks reverse down the driveway behind a spotter. Make eye contact with the operator before you approach.',
      Electricity:
        'Use only tested and tagged leads, from the temporary board, and keep them off the ground.',
    },
    Reporting: {
      Incidents:
        'Tell the site manager at once about every injury, near miss and hazard. Anyone may stop work that looks unsafe.',
    },
  },
};

export const emergencyPlan: TextDocument = {
  title: 'Emergency plan',
  accentColor: '#b3261e',
  sections: {
    Evacuation: {
      'The signal':
        'Three long blasts of the air horn mean leave now. Switch off your tools and walk to the front gate.',
      'Assembly point':
        'Gather at the Quarry Road fence, clear of the driveway. Stay until the site manager has marked you on the roll call.',
    },
    'Injury or fire': {
      'Call 000':
        'Give the address as 18 Quarry Road, Kellyville. Send someone to the gate to meet the crew.',
      'First aid':
        'The first aid kit, eye wash and defibrillator are in the site office. Do not move someone who has fallen unless they are in danger.',
      Extinguishers:
        'There is one in the site office and one at the foot of the stair. Fight a fire only if it is small and your way out is clear.',
    },
  },
};

export const workingAtHeights: TextDocument = {
  title: 'Working at heights SWMS',
  accentColor: '#a85a00',
  sections: {
    'Steps and controls': {
      Scaffold:
        'Check the tag, ties, planks and toe boards each morning. Only a licensed scaffolder may alter the scaffold.',
      Ladders:
        'Use industrial ladders for access only. Set them at 4 to 1, tie them off and extend them a metre past the landing.',
      'Roof work':
        'Work inside the edge protection. Stop in rain, or when the wind is over 35 km/h. Tie down loose sheets.',
      'Falling objects':
        'Barricade the area below. Lower waste by the chute and never throw it.',
    },
    Review: {
      'When things change':
        'Stop and review this statement with the crew if the method, the equipment or the weather changes.',
    },
  },
};
