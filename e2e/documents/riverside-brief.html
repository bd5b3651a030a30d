<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Riverside Bike Share</title>
    <style>
      @page {
        size: Letter;
        margin: 1in;
      }
      body {
        font:
          11pt/1.5 Arial,
          sans-serif;
      }
      section + section {
        break-before: page;
      }
      h1 {
        margin-top: 2.5in;
        font-size: 30pt;
      }
      h2 {
        font-size: 17pt;
      }
      h3 {
        font-size: 13pt;
      }
      li {
        margin-bottom: 6pt;
      }
      table {
        width: 100%;
        border-collapse: collapse;
      }
      th,
      td {
        padding: 5pt;
        border: 1px solid #888;
        text-align: left;
      }
    </style>
  </head>
  <body>
    <section>
      <h1>Riverside Bike Share</h1>
      <p>Project brief</p>
      <p>Prepared for the Riverside Transport Office. The town and all figures are fictional.</p>
    </section>
    <section>
      <h2>1. Background</h2>
      <p>
        Riverside has 48,000 residents, a rail station on the east bank and a college on the west
        bank. Four in ten car trips inside the town are shorter than three kilometres, and the two
        bridges are congested on every weekday morning.
      </p>
      <p>
        The riverside cycle path opened last spring. In the autumn travel survey, 31% of respondents
        said that they would cycle to the station if they did not have to own, store and repair a
        bike. The council has since bought 120 bikes and 12 docking stations, which are in storage.
      </p>
      <p>
        The supplier provides the docks with a lock controller and a documented network interface,
        but no software for riders or staff.
      </p>
    </section>
    <section>
      <h2>2. Scope</h2>
      <p>
        The project will design, build and launch a bike share service for Riverside with 12
        stations and 120 bikes. Riders will find, unlock and pay for a bike with a mobile app, and
        staff will monitor the fleet from a web dashboard.
      </p>
      <h3>Out of scope</h3>
      <ul>
        <li>Electric bikes and charging equipment.</li>
        <li>Stations outside the town boundary.</li>
        <li>Ticketing shared with the bus operator.</li>
      </ul>
    </section>
    <section>
      <h2>3. Goals</h2>
      <ul>
        <li>Reach 2,000 registered riders within three months of launch.</li>
        <li>Let a rider unlock a bike in under 10 seconds.</li>
        <li>Keep at least 90% of the fleet available during the day.</li>
        <li>Reduce short car trips across the bridges by 5% in the first year.</li>
      </ul>
    </section>
    <section>
      <h2>4. Riders and staff</h2>
      <p>
        Commuters ride between home and the rail station at peak hours. They care most about finding
        a bike at the start and a free dock at the end, and they will hold a monthly pass.
      </p>
      <p>
        Students and visitors ride at midday and on weekends. They pay for single rides, and many
        will register while standing at a station.
      </p>
      <p>
        Two mechanics and one dispatcher run the service. They move bikes between stations with a
        van and repair them at the council depot.
      </p>
    </section>
    <section>
      <h2>5. Deliverables</h2>
      <ul>
        <li>Rider mobile app for iOS and Android with a station map and QR unlock.</li>
        <li>Station and bike availability API connected to the dock controllers.</li>
        <li>Payment integration for single rides and monthly passes.</li>
        <li>Operations dashboard for rebalancing and repairs.</li>
        <li>Pilot test report covering three stations.</li>
        <li>Staff training guide.</li>
      </ul>
    </section>
    <section>
      <h2>6. Project phases</h2>
      <h3>Phase 1: Discovery</h3>
      <p>
        The team interviews riders and staff, surveys the station sites and agrees the fares. This
        takes two weeks.
      </p>
      <h3>Phase 2: Design</h3>
      <p>
        The team prototypes the rider app and the dashboard, and specifies the API. This takes two
        weeks.
      </p>
      <h3>Phase 3: Build</h3>
      <p>
        The team implements the API, the rider app, payments and the dashboard. This takes six
        weeks.
      </p>
      <h3>Phase 4: Pilot and launch</h3>
      <p>
        Fifty volunteers use three stations for two weeks. Staff are trained, and the remaining
        stations then open.
      </p>
    </section>
    <section>
      <h2>7. Risks</h2>
      <ul>
        <li>Street permits for the stations may be approved late, which would delay the pilot.</li>
        <li>Weak mobile coverage under the bridges could make unlocking fail.</li>
        <li>Theft and vandalism may reduce the number of available bikes.</li>
        <li>The payment provider's review could take longer than planned.</li>
      </ul>
    </section>
    <section>
      <h2>8. Budget</h2>
      <p>The bikes and docks were bought from last year's capital budget and are not included.</p>
      <table>
        <tr>
          <th>Item</th>
          <th>Amount</th>
        </tr>
        <tr>
          <td>Design and engineering</td>
          <td>$148,000</td>
        </tr>
        <tr>
          <td>Station installation</td>
          <td>$36,000</td>
        </tr>
        <tr>
          <td>Hosting and mobile data, first year</td>
          <td>$9,000</td>
        </tr>
        <tr>
          <td>Contingency</td>
          <td>$19,000</td>
        </tr>
        <tr>
          <td>Total</td>
          <td>$212,000</td>
        </tr>
      </table>
    </section>
    <section>
      <h2>9. Governance</h2>
      <p>
        The head of the Transport Office sponsors the project and approves any change to its budget.
        The project lead reports progress to the sponsor every second Friday.
      </p>
      <p>
        Ride records belong to the council. They are kept for 13 months and are published only as
        totals per station.
      </p>
    </section>
  </body>
</html>
